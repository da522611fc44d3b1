import { stem } from "porter2";

/** How a word is tied to the one before it: directly, or by "and", "with", "for" or a pause such as a comma. */
export type Link = "none" | "and" | "with" | "for" | "pause";

export interface Word {
  /** In lower case and without accents. */
  text: string;
  /** The one form of all its spellings: the stem of a word, `20ft` for "20-foot", `6x12` for "6′ × 12′". */
  term: string;
  /** The pieces of a size or a model number, by which it is found too. */
  pieces: string[];
  isNumber: boolean;
  link: Link;
}

const UNITS: Record<string, string> = {
  in: `inches|inch|in|''|"`,
  ft: "feet|foot|ft|'",
  cuft: "cu\\.? ?ft|cubic f(?:ee|oo)t",
  yd: "yards?|yds?",
  mm: "millimeters?|mm",
  v: "volts?|v",
  w: "watts?|w",
  kw: "kilowatts?|kw",
  amp: "amps?|(?<=\\d)a",
  ah: "ah",
  hp: "horse ?power|hp",
  cc: "cc",
  psi: "psi",
  btu: "btus?",
  gal: "gallons?|gals?",
  qt: "quarts?|qt",
  ga: "gauge|guage|ga",
  lb: "pounds?|lbs?",
  ton: "tons?",
  person: "persons?|people|man",
  cycle: "cycle|stroke",
  stage: "stage",
};
const UNIT_PATTERNS = Object.entries(UNITS).map(
  ([unit, forms]) => [unit, new RegExp(`\\d[ -]?(?:${forms})$`)] as const,
);

const NUMBER = String.raw`(?:\d{1,3}[ -])?\d{1,2}/\d{1,2}(?!\d)|\d{0,9}\.\d{1,3}|\d{1,9}`;
const MEASURE = `(?:${NUMBER})(?:[ -]?(?:${Object.values(UNITS).join("|")}))?`;
const BY = String.raw`\.? ?(?:x|by) ?`;
const TOKEN = new RegExp(
  String.raw`(?<size>${MEASURE}(?:${BY}${MEASURE})?)(?![\p{L}\p{N}])\.?|[\p{L}\p{N}]{1,40}|[&+/,;:()|.!?\n]| - `,
  "gu",
);

const COUNTS = "one two three four five six seven eight nine ten eleven twelve".split(" ");
const COUNT = new RegExp(`\\b(?:${COUNTS.join("|")})\\b`, "g");

const LINKS = new Map(
  Object.entries({
    and: "and or plus & + /",
    with: "with without includes including",
    for: "for fits",
    pause: "in to , ; : ( ) | . ! ? \n -",
  }).flatMap(([link, marks]) => marks.split(" ").map((mark) => [mark, link as Link])),
);

/** Words that say nothing about an item in a marketplace where everything is nearby and for rent. */
const FILLER = new Set(
  `a an the of on at by i me my we you it is this that some any need want looking find get near nearby local rent rents
  rental rentals rented renting hire lease borrow buy sale cheap cheapest best used`.split(/\s+/),
);

/** A "saw on a stand" comes with one. In "ride-on mower", the word belongs to the verb. */
const ON_SOMETHING = /(?<!\b(?:ride|sit|stand|carry|snap|clip|clamp|bolt|strap|add)[ -])\bon(?= )/g;

const plain = (text: string): string =>
  text
    .replace(/[¼-¾⅛-⅞]/g, " $&")
    .replace(/[™®©]/g, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{M}/gu, "")
    .replace(/[’‘′]/g, "'")
    .replace(/[”“]/g, '"')
    .replace(/[×*]/g, " x ")
    .replace(/⁄/g, "/")
    .replace(/[‐-―]/g, "-")
    .replace(/&amp;/g, "&")
    .replace(/\bw\/o?/g, " with ")
    .replace(ON_SOMETHING, "with")
    .replace(/(?<=\p{L})'/gu, "")
    .replace(/(?<=\d),(?=\d{3}(?!\d))/g, "")
    .replace(/[^\S\n]+/g, " ")
    .replace(COUNT, (count) => String(COUNTS.indexOf(count) + 1));

function readMeasure(text: string): { amount: number; unit: string } {
  const [, whole = "0", over, under] = /^(?:(\d+)[ -])?(\d+)\/(\d+)/.exec(text) ?? [];
  const amount = over ? Number(whole) + Number(over) / (Number(under) || 1) : parseFloat(text);
  const unit = UNIT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? "";
  return unit === "kw" ? { amount: Math.round(amount * 1000), unit: "w" } : { amount: Number(amount.toFixed(3)), unit };
}

function readSize(text: string): Pick<Word, "term" | "pieces"> {
  const sides = text.split(new RegExp(BY)).map(readMeasure);
  const amounts = sides.map(({ amount }) => amount).sort((a, b) => a - b);
  // A size with no unit, as in "6x12 trailer", is in feet.
  const measures = sides.map(({ amount, unit }) => `${amount}${unit || (sides[1] ? sides[1].unit || "ft" : "")}`);
  return { term: sides[1] ? amounts.join("x") : measures.join(), pieces: [...measures, ...amounts.map(String)] };
}

/** The term for a word that is not a size. Model numbers have no stem. */
export const termOf = (text: string): string => (/^[a-z]+$/.test(text) ? stem(text) : text);

/** The words of a title, a description or a search. Terms hold only letters, digits and points. */
export function wordsOf(text: string): Word[] {
  const words: Word[] = [];
  let link: Link = "none";
  for (const { 0: token, groups } of plain(text).matchAll(TOKEN)) {
    const mark = LINKS.get(token === " - " ? "-" : token);
    if (mark) {
      if (words.length > 0 && link !== "for" && link !== "with") link = mark;
    } else if (groups?.size) {
      words.push({ text: groups.size, ...readSize(groups.size), isNumber: true, link });
      link = "none";
    } else if (!FILLER.has(token)) {
      const pieces = /\d/.test(token) ? (token.match(/\d{2,}|\D{2,}/g) ?? []) : [];
      words.push({ text: token, term: termOf(token), pieces, isNumber: false, link });
      link = "none";
    }
  }
  return words;
}

export const stemsOf = (text: string): string[] => [...new Set(wordsOf(text).map(({ term }) => term))];

/** The term of two neighbours written as one word, as "saw horse" or "MS-271" may be. */
export function joinedTerm(first: Word | undefined, second: Word | undefined): string[] {
  if (!first || second?.link !== "none" || (first.isNumber && second.isNumber)) return [];
  const joined = first.text + second.text;
  return /^[a-z\d]+$/.test(joined) ? [termOf(joined)] : [];
}
