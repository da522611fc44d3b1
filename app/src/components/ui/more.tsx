import { type ReactNode, useState } from "react";

import { PillButton } from "./pill-button";

/** How many more rows each tap draws. */
const STEP = 50;

interface Pages {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** Fetches the next page of a list that shares its screen with others. */
export const NextPage = ({ of, label }: { of: Pages; label: string }) =>
  of.hasNextPage && (
    <PillButton kind="text" label={label} busy={of.isFetchingNextPage} onPress={() => void of.fetchNextPage()} />
  );

interface FirstFewProps<Item> {
  items: Item[];
  count: number;
  children: (shown: Item[]) => ReactNode;
}

/** Draws the start of a list that is already loaded, with a button that says how much is left. */
export function FirstFew<Item>({ items, count, children }: FirstFewProps<Item>) {
  const [shown, setShown] = useState(count);
  const left = items.length - shown;
  return (
    <>
      {children(items.slice(0, shown))}
      {left > 0 && (
        <PillButton
          kind="text"
          label={left > STEP ? `Show ${STEP} more of ${items.length}` : `Show all ${items.length}`}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </>
  );
}
