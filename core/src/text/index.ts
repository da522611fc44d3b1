/** `1 day`, `3 days`. */
export const countOf = (count: number, noun: string, plural = `${noun}s`): string =>
  `${count} ${count === 1 ? noun : plural}`;

/** The random end of the id: short enough to read out to support. */
export const referenceOf = ({ id }: { id: string }): string => id.slice(-8).toUpperCase();

/** The reference in what someone typed or pasted, such as `ref. f4a0b5c7`, if that is all it holds. */
export const parseReference = (text: string): string | undefined =>
  /^(?:ref(?:erence)?[.:]?\s*|#)?([\da-f]{8})$/i.exec(text.trim())?.[1]?.toUpperCase();
