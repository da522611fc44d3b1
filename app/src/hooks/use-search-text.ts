import { useState } from "react";

import { useDebounce } from "use-debounce";

const TYPING_PAUSE_MS = 300;

/** A search box's text, and `q`, which follows it once the typing pauses. */
export function useSearchText(maxLength: number) {
  const [text, setText] = useState("");
  const [q] = useDebounce(text.trim().slice(0, maxLength) || undefined, TYPING_PAUSE_MS);
  return { text, setText, q };
}
