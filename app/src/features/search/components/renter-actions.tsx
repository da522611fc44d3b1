import type { Listing } from "@peer-rental/core/listings";
import { formatCents } from "@peer-rental/core/money";
import { type TimedSpan, describeSpan } from "@peer-rental/core/time";

import { ActionBar } from "@/components/ui/action-bar";
import { PillButton } from "@/components/ui/pill-button";
import { useAccountAction } from "@/features/accounts/visit";
import { useStartConversation } from "@/features/messages/api/conversations";
import { useListingPrice } from "@/features/projects/api/items";
import { useStartProject } from "@/features/projects/api/projects";
import { useGo } from "@/hooks/use-go";

import { spanParams } from "../span-params";

interface RenterActionsProps {
  listing: Listing;
  span: TimedSpan | null;
  onBuy: () => void;
}

/** The foot of someone else's listing. With dates chosen, it also offers the short way: this item alone, picked up. */
export function RenterActions({ listing, span, onBuy }: RenterActionsProps) {
  const { id, title, owner, active, forRent } = listing;
  const go = useGo();
  const conversation = useStartConversation();
  const project = useStartProject("Checkout");
  const price = useListingPrice(id, active && forRent ? span : null).data;
  const wanted = span ? `${title} for ${describeSpan(span)}` : title;

  const message = useAccountAction(`message:${id}`, `Sign in to message ${owner.displayName} about ${title}.`, () =>
    conversation.start({ listingId: id }),
  );
  const add = useAccountAction(`add:${id}`, `Sign in to add ${wanted} to a project.`, () =>
    go.navigate("AddToProject", { id, ...spanParams(span) }),
  );
  const book = useAccountAction(`book:${id}`, `Sign in to book ${wanted}.`, () => {
    if (span) project.start(title, [{ listingId: id, ...span }]);
  });

  return (
    <ActionBar
      secondary={
        owner.isFormer ? undefined : { label: "Message owner", busy: conversation.isStarting, onPress: message }
      }
      primary={{
        ...(forRent ? { label: "Add to project", onPress: add } : { label: "Buy", onPress: onBuy }),
        disabled: !active,
      }}
    >
      {price && !price.problem && (
        <PillButton
          kind="tonal"
          label={`Book for pickup · ${formatCents(price.total)}`}
          busy={project.isStarting}
          onPress={book}
        />
      )}
    </ActionBar>
  );
}
