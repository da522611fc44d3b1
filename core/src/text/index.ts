/** `1 day`, `3 days`. */
export const countOf = (count: number, noun: string, plural = `${noun}s`): string =>
  `${count} ${count === 1 ? noun : plural}`;

/** The random end of the id: short enough to read out to support. */
export const referenceOf = ({ id }: { id: string }): string => id.slice(-8).toUpperCase();
