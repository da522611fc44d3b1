import { closest, isDoubtful } from "./spelling.ts";
import { EQUIPMENT, FEATURE_WORDS, GENERIC_NOUNS, PARTS, PART_KITS } from "./vocabulary.ts";
import type { Word } from "./words.ts";

/** A kind of equipment, or of part. */
export interface Kind {
  /** Its usual name without spaces. */
  id: string;
  name: string;
  isPart: boolean;
  parent?: Kind;
}

/** The words from `start` up to `end` name a kind. */
export interface Name {
  kind: Kind;
  start: number;
  end: number;
  /** As the vocabulary spells it. */
  spelling: string;
  isGuess?: boolean;
}

const LONGEST_NAME = 3;

const joined = (name: string): string => name.replaceAll(" ", "");

export const pluralOf = (name: string): string =>
  /(s|x|ch|sh)$/.test(name) ? `${name}es` : `${name.replace(/(?<=[^aeiou])y$/, "ie")}s`;

/** Keyed without spaces, so that it doesn't matter where a name is joined or split. */
const NAMED = new Map<string, Pick<Name, "kind" | "spelling">>();

function learn(names: string[], isPart: boolean): Kind {
  const [name = ""] = names;
  const kind = { id: joined(name), name, isPart };
  for (const spelling of names) {
    for (const form of [spelling, pluralOf(spelling)]) NAMED.set(joined(form), { kind, spelling });
  }
  return kind;
}

export const kindNamed = (name: string): Kind | undefined => NAMED.get(joined(name))?.kind;

EQUIPMENT.split("\n")
  .filter(Boolean)
  .map((line) => line.split(" < "))
  .map(([names = "", parent = ""]) => ({ kind: learn(names.split(", "), false), parent }))
  .forEach(({ kind, parent }) => (kind.parent = kindNamed(parent)));
const EQUIPMENT_KEYS = [...NAMED.keys()];
/** The keys of names of several words, under "first " and under " last". */
const KEYS_BY_END = new Map<string, string[]>();
for (const [key, { spelling }] of NAMED) {
  for (const end of [/^\w+ /, / \w+$/].flatMap((pattern) => pattern.exec(spelling) ?? [])) {
    KEYS_BY_END.set(end, [...(KEYS_BY_END.get(end) ?? []), key]);
  }
}

/** What is left of "splitter", "splitting" and "splits" is the same. The order of the words is lost too. */
const jobOf = (texts: string[]): string =>
  texts
    .filter((text) => text !== "up" && text !== "down")
    .map((text) => text.replace(/(?<=...)(?:er|or|ing|ion|al|e)?s?$/, "").replace(/(.)\1$/, "$1"))
    .sort()
    .join(" ");
/** The keys of equipment that is named for what it does. */
const KEYS_BY_JOB = new Map(
  [...NAMED].flatMap(([key, { spelling }]) => (/[eo]r$/.test(spelling) ? [[jobOf(spelling.split(" ")), key]] : [])),
);

for (const part of PARTS) learn([part], true);
learn(["kit of parts", ...PART_KITS.map((use) => `${use} kit`)], true);

/** A kind, and each wider kind that it is a sort of. */
export const lineOf = (kind: Kind): Kind[] => [kind, ...(kind.parent ? lineOf(kind.parent) : [])];

/** Gives the key of the name that some neighbouring words stand for. */
type Reader = (texts: string[]) => string | undefined;

function scan(words: Word[], read: Reader): Name[] {
  const names: Name[] = [];
  // From the right, since the noun comes last: a "pole chain saw" is a saw before it is a chain.
  for (let end = words.length; end > 0; end--) {
    for (let start = Math.max(0, end - LONGEST_NAME); start < end; start++) {
      const run = words.slice(start, end);
      if (run.some((word, position) => position > 0 && word.link !== "none")) continue;
      const named = NAMED.get(read(run.map(({ text }) => text)) ?? "");
      if (!named || (named.kind.isPart && FEATURE_WORDS.includes(words[end]?.text ?? ""))) continue;
      names.unshift({ ...named, start, end });
      end = start + 1;
      break;
    }
  }
  return names;
}

const asWritten: Reader = (texts) => texts.join("");

/** "nails gun", and "washer pressure". A "saw chain" stays a chain. */
const asReordered: Reader = (texts) => {
  const [first = "", second = ""] = texts;
  if (texts.length !== 2) return undefined;
  const reversed = kindNamed(second)?.isPart ? [] : [second + first];
  return [first.replace(/s$/, "") + second, ...reversed].find((key) => NAMED.has(key));
};

/** "tilling", "kayaking", "trim hedges". A bare verb is too little to go by: a "sand blaster" is no sander. */
const asActivity: Reader = (texts) => {
  const typed = texts.join("");
  if (texts.length === 1 && !/...(?:ing|ion|er|or)s?$/.test(typed)) return undefined;
  const verb = /^(.{3,})ing$/.exec(typed)?.[1] ?? "";
  return KEYS_BY_JOB.get(jobOf(texts)) ?? [`${verb}er`, verb].find((key) => NAMED.get(key)?.kind.isPart === false);
};

/** One word of a pair must be right, or "power clear" would pass for anything. */
function nearName(texts: string[], mostSlips = 2): string | undefined {
  const [typed, first = "", second] = [texts.join(""), ...texts];
  if (texts.length > 2 || !/^[a-z]+$/.test(typed)) return undefined;
  const sharing = [`${first} `, ` ${second?.replace(/s$/, "")}`].flatMap((word) => KEYS_BY_END.get(word) ?? []);
  return closest(typed, second ? sharing : EQUIPMENT_KEYS, typed.length >= 8 ? mostSlips : 1);
}

const asMisspelt: Reader = (texts) => (texts.some(isDoubtful) ? nearName(texts) : undefined);

/** "chian saw", "hege trimmer". With two slips, a "stihl saw" would pass for a skill saw. */
const asMisspeltSort: Reader = (texts) =>
  texts.length === 2 && isDoubtful(texts[0] ?? "") ? nearName(texts, 1) : undefined;

/** "step latter", "ridding mower": each word is English, but the pair is not. */
const asMisheard: Reader = (texts) =>
  texts.length === 2 && texts.every((text) => text.length >= 4) ? nearName(texts) : undefined;

const isEquipment = ({ kind }: Name) => !kind.isPart;
const overlaps = (a: Name, b: Name) => a.start < b.end && b.start < a.end;

function withGuesses(names: Name[], guesses: Name[]): Name[] {
  const others = names.filter((name) => !guesses.some((guess) => overlaps(name, guess)));
  return [...others, ...guesses.map((guess) => ({ ...guess, isGuess: true }))].sort((a, b) => a.start - b.start);
}

export const namesInProse = (words: Word[]): Name[] => scan(words, asWritten);

export function namesInTitle(words: Word[]): Name[] {
  const names = scan(words, asWritten);
  if (names.some(isEquipment)) return names;
  // A "carpet cleaning machine" is a carpet cleaner, and a "welding helmet" is no welder.
  const machines = scan(words, asActivity).filter(({ end }) => GENERIC_NOUNS.includes(words[end]?.text ?? ""));
  return withGuesses(names, machines.length > 0 ? machines : scan(words, asMisspelt));
}

export function namesInSearch(words: Word[]): Name[] {
  const names = scan(words, (texts) => (NAMED.has(texts.join("")) ? texts.join("") : asReordered(texts)));
  const misheard = scan(words, asMisheard);
  if (names.some(isEquipment)) {
    const narrows = (guess: Name) => (name: Name) =>
      overlaps(name, guess) && name.end - name.start === 1 && lineOf(guess.kind).includes(name.kind, 1);
    const misspelt = scan(words, asMisspeltSort).filter((guess) => !names.some(({ start }) => start === guess.start));
    return withGuesses(names, misspelt.length > 0 ? misspelt : misheard.filter((guess) => names.some(narrows(guess))));
  }
  // A "lifting strap" is no lift, and "paint cups" are no paint guns.
  const guesses = [scan(words, asMisspelt), ...(names.length === 0 ? [scan(words, asActivity), misheard] : [])];
  return withGuesses(names, guesses.find((found) => found.length > 0) ?? []);
}
