import { useState } from "react";

import { useDebounce } from "use-debounce";

const TYPING_PAUSE_MS = 300;

/** What to search for. It follows a search box's text once the typing pauses. */
export const useSettledSearch = (text: string, maxLength: number): string | undefined =>
  useDebounce(text.trim().slice(0, maxLength) || undefined, TYPING_PAUSE_MS)[0];

/** A search box's text, and what to search for. */
export function useSearchText(maxLength: number) {
  const [text, setText] = useState("");
  return { text, setText, q: useSettledSearch(text, maxLength) };
}
