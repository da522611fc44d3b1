const MAX_WORD_LENGTH = 40;
const PLURAL_ENDING = /(?<=\p{L}{3})(ies|(?<=[sxz]|ch|sh)es|(?<!s)s)$/u;

/** The distinct words of a text, without case, accents or apostrophes. They hold only letters and digits. */
function wordsOf(text: string): string[] {
  const plain = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, "");
  return [...new Set(plain.match(new RegExp(`[\\p{L}\\p{N}]{1,${MAX_WORD_LENGTH}}`, "gu")))];
}

/** What a listing's words must begin with. Cutting plurals lets "saws" find a saw, as "saw" finds saws. */
export const stemsOf = (search: string): string[] => wordsOf(search).map((word) => word.replace(PLURAL_ENDING, ""));

/**
 * A `tsvector`. Each word carries its cell's number, so that looking one up reads the matches in that cell and not
 * those of the whole world.
 */
export const wordsInCell = (cell: number, text: string): string =>
  wordsOf(text)
    .map((word) => `'${cell}/${word}'`)
    .join(" ");

/** The `tsquery` that goes with `wordsInCell`. */
export const stemsInCell = (cell: number, stems: string[]): string =>
  stems.map((stem) => `'${cell}/${stem}':*`).join(" & ");
