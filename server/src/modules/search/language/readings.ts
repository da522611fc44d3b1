import { LEXEME } from "./lexemes.ts";
import { type Kind, type Name, kindNamed, lineOf, namesInSearch, pluralOf } from "./names.ts";
import { isDoubtful } from "./spelling.ts";
import { subjectOf } from "./subject.ts";
import { ALSO_MEANS, SHELVES, TOO_WIDE_TO_STAND_IN } from "./vocabulary.ts";
import { type Word, joinedTerm, termOf } from "./words.ts";

/** One thing that was asked for. A listing meets it with any one of the lexemes. One that ends in `*` is a prefix. */
export interface Need {
  text: string;
  lexemes: string[];
  /** Where not all can be met, the heaviest set that can is kept. */
  weight: number;
}

/** One way to understand a search. */
export interface Reading {
  required: Need[];
  /** Dropped as far as is needed to find something. */
  wanted: Need[];
  /** With fewer of them than this, the results would be of anything at all. */
  fewestKept?: number;
  /** What the results are, for telling the user: "generators". */
  showing?: string;
  /** Set if that is not plainly what was typed. */
  isGuess?: boolean;
  /** What was asked for, if the results are something else or only mention it. */
  lacking?: string;
}

/** Of a search that names no equipment, such as "ryobi 18v starter set", at least this many words must be met. */
const FEWEST_WORDS = 2;

const SYNONYMS = new Map(Object.entries(ALSO_MEANS).map(([word, others]) => [word, others.split(" ").map(termOf)]));

const SHELF_NAMED = new Map(SHELVES.flatMap((shelf) => shelf.names.split(", ").map((name) => [name, shelf])));

const textOf = (words: Word[]) => words.map(({ text }) => text).join(" ");
const need = (text: string, lexemes: string[], weight = 1): Need => ({ text, lexemes, weight });
const inTitle = (asked: Need): Need => ({ ...asked, lexemes: asked.lexemes.map(LEXEME.called) });
const asPrefix = (asked: Need): Need => ({ ...asked, lexemes: asked.lexemes.map((one) => one.replace(/\*?$/, "*")) });

function needOfWord(words: Word[], at: number): Need {
  const word = words[at] as Word;
  const { text, term, isNumber } = word;
  const isModel = !isNumber && /\d/.test(text);
  // A make or a model may be cut short, or still being typed.
  const isRare = isModel || isDoubtful(text);
  const lexemes = [
    isRare ? `${term}*` : term,
    ...joinedTerm(words[at - 1], word),
    ...joinedTerm(word, words[at + 1]),
    ...(SYNONYMS.get(text) ?? []),
    // People type 10' for ten inches as often as for ten feet.
    ...(text.endsWith("'") ? [term.replace("ft", "in")] : []),
  ];
  // Brands, models and sizes tell more than other words, and what follows "for" or "with" tells least.
  const isDetail = words.slice(0, at + 1).some(({ link }) => link === "for" || link === "with");
  const weight = (isRare ? 6 : isNumber ? 5 : 4) - (isDetail ? 2 : 0);
  return need(text, lexemes, weight);
}

/** The words outside `taken`. Those that name other equipment count as one, under any of its names. */
function needsBeside(words: Word[], names: Name[], taken: Pick<Name, "start" | "end">[]): Need[] {
  const covers = (at: number) => (name: Pick<Name, "start" | "end">) => name.start <= at && at < name.end;
  return words.flatMap((_, at) => {
    if (taken.some(covers(at))) return [];
    const name = names.filter(({ kind }) => !kind.isPart).find(covers(at));
    if (!name) return [needOfWord(words, at)];
    return at === name.start ? [need(textOf(words.slice(at, name.end)), [LEXEME.mentions(name.kind)], 6)] : [];
  });
}

const beOne = (kind: Kind) => need(kind.name, [LEXEME.is(kind)]);

function equipmentReadings(words: Word[], names: Name[], name: Name): Reading[] {
  // "Post hole digger auger" names one thing twice.
  const sameThing = names.filter(({ kind }) => lineOf(name.kind).includes(kind));
  // A "tent for a wedding" is a wedding tent, by any of its names.
  const wanted = needsBeside(words, names, sameThing).map((asked) => {
    const narrower = kindNamed(`${asked.text.replace(/s$/, "")} ${name.spelling}`);
    return narrower ? { ...asked, lexemes: [...asked.lexemes, LEXEME.is(narrower)] } : asked;
  });
  // "Auger" alone also finds a drain auger, which is another kind.
  const byNoun = name.spelling === name.kind.id && need(name.spelling, [LEXEME.noun(termOf(name.spelling))]);
  return lineOf(name.kind)
    .filter((kind) => kind === name.kind || !TOO_WIDE_TO_STAND_IN.includes(kind.name))
    .map((kind) => ({
      required: [(kind === name.kind && byNoun) || beOne(kind)],
      wanted,
      showing: pluralOf(kind.name.endsWith(name.spelling) ? name.spelling : kind.name),
      isGuess: name.isGuess || !kind.name.endsWith(name.spelling),
      lacking: kind === name.kind ? undefined : pluralOf(name.kind.name),
    }));
}

/** "Tables and chairs": what is both, and otherwise what is either. */
function pairReadings(words: Word[], names: Name[], pair: Name[]): Reading[] {
  const [wanted, kinds] = [needsBeside(words, names, pair), pair.map(({ kind }) => kind)];
  const showing = kinds.map(({ name }) => pluralOf(name)).join(" and ");
  return [kinds.map(beOne), [need(showing, kinds.map(LEXEME.is))]].map((required) => ({ required, wanted, showing }));
}

function partReading(words: Word[], names: Name[], part: Name): Reading {
  const host = names.find(({ kind }) => !kind.isPart);
  if (!host) {
    // A "large dunk tank" is met by any dunk tank, but not by any tank.
    const start = Math.max(0, part.start - 1);
    const sort = start < part.start ? [needOfWord(words, start)] : [];
    return {
      required: [...sort, need(textOf(words.slice(part.start, part.end)), [LEXEME.is(part.kind)])],
      wanted: needsBeside(words, names, [{ start, end: part.end }]),
    };
  }
  return {
    required: [beOne(part.kind), need(host.kind.name, [LEXEME.mentions(host.kind)])],
    wanted: needsBeside(words, names, [part, host]),
    showing: `${host.kind.name} ${pluralOf(part.kind.name)}`,
  };
}

/** The longest name of a shelf in the search. */
function shelfReading(words: Word[]): Reading | undefined {
  for (const length of [2, 1]) {
    for (let start = 0; start + length <= words.length; start++) {
      const text = textOf(words.slice(start, start + length));
      const shelf = SHELF_NAMED.get(text.replace(/\btool$/, "tools"));
      if (!shelf) continue;
      const kinds = shelf.kinds?.split(", ").flatMap((name) => kindNamed(name) ?? []) ?? [];
      const lexemes = shelf.category ? [LEXEME.category(shelf.category)] : kinds.map(LEXEME.is);
      return {
        required: [need(text, shelf.category ? lexemes : [...lexemes, LEXEME.called(termOf(text))])],
        wanted: needsBeside(words, [], [{ start, end: start + length }]).map(inTitle),
        showing: shelf.names.split(", ")[0],
      };
    }
  }
}

/** For equipment that the vocabulary lacks: keep a word that is the noun of some title, the search's own noun first. */
function nounReadings(words: Word[], noun: Word | undefined): Reading[] {
  if (words.length < 2) return [];
  const others = words.filter(({ text, isNumber }) => !isNumber && text.length > 2);
  const nouns = new Set([...(noun ? [noun] : []), ...others]);
  return [...nouns].slice(0, 4).map((word) => ({
    required: [need(word.text, [LEXEME.noun(word.term)])],
    wanted: words.flatMap((other, at) => (other === word ? [] : [needOfWord(words, at)])),
  }));
}

/** The ways to understand a search, best first. The first that finds something nearby is the one that is used. */
export function readingsOf(words: Word[]): Reading[] {
  const names = namesInSearch(words);
  const subject = subjectOf(words, names);
  const all = words.map((_, at) => needOfWord(words, at));
  const exactly = (required: Need[]): Reading => ({ required, wanted: [] });

  const shelf = shelfReading(words);
  const anywhere = exactly([...all.slice(0, -1), ...all.slice(-1).map(asPrefix)]);
  if (shelf?.wanted.length === 0) return [shelf, anywhere];

  const [part] = subject.names.filter(({ kind }) => kind.isPart);
  const ofPart = part ? [partReading(words, names, part)] : [];
  const byDepth = (a: Name, b: Name) => lineOf(b.kind).length - lineOf(a.kind).length;
  // Other equipment is tried only if the search has no subject: a "kayak trailer" is not met by a kayak.
  const named = subject.names.length > 0 && !part ? subject.names : names;
  const equipment = named
    .filter(({ kind }) => !kind.isPart)
    .toSorted(byDepth)
    .slice(0, 2);
  const [first, second] = equipment;
  if (first) {
    const isPair = second && named === subject.names && !lineOf(first.kind).includes(second.kind);
    return [
      ...ofPart,
      ...(isPair ? pairReadings(words, names, equipment) : []),
      ...equipment.flatMap((name) => equipmentReadings(words, names, name)),
      { ...anywhere, lacking: pluralOf(first.kind.name) },
    ];
  }
  return [
    ...ofPart,
    ...(shelf ? [shelf] : []),
    exactly(all.map(inTitle)),
    ...(all.at(-1)?.lexemes[0]?.endsWith("*") ? [] : [exactly(all)]),
    anywhere,
    ...nounReadings(words, subject.noun),
    ...(words.length > FEWEST_WORDS ? [{ required: [], wanted: all.map(inTitle), fewestKept: FEWEST_WORDS }] : []),
  ];
}

/** The words that are worth holding against the titles nearby, in case they are typos. */
export function doubtfulWords(words: Word[]): Word[] {
  const names = words.some(({ text }) => isDoubtful(text)) ? namesInSearch(words) : [];
  return words.filter(({ text }, at) => isDoubtful(text) && !names.some(({ start, end }) => start <= at && at < end));
}
