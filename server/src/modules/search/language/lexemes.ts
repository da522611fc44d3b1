import type { Category } from "@peer-rental/core/listings";

import { type Kind, type Name, kindNamed, lineOf, namesInProse, namesInTitle } from "./names.ts";
import { subjectOf } from "./subject.ts";
import { type Word, joinedTerm, termOf, wordsOf } from "./words.ts";

/** The index tells these apart by a mark in front. A bare term is a word from anywhere in the listing. */
export const LEXEME = {
  /** The listing is one of these. */
  is: (kind: Kind) => `=${kind.id}`,
  /** It names this kind somewhere, by any of its names. */
  mentions: (kind: Kind) => `+${kind.id}`,
  /** The word is in the part of its title that names it, and it is no accessory. */
  called: (term: string) => `~${term}`,
  /** The word is the noun of its title or the name of its kind: "auger" for a drain auger and for a post hole digger. */
  noun: (term: string) => `^${term}`,
  category: (category: Category) => `#${category}`,
};

/** Whether a lexeme says what a listing is. Most searches ask for just one of these, so they have an index by price. */
export const isHeading = (lexeme: string): boolean => /^[=^]/.test(lexeme);

export interface Described {
  title: string;
  description: string;
  category: Category;
}

const termsOf = (words: Word[]) => words.flatMap(({ term, pieces }) => [term, ...pieces]);
const withJoins = (words: Word[]) => [
  ...termsOf(words),
  ...words.flatMap((word, at) => joinedTerm(word, words[at + 1])),
];
const kindsOf = (names: Name[]) => names.flatMap(({ kind }) => lineOf(kind));
/** A "stepladder" has the words "step" and "ladder". */
const spelledOut = (names: Name[]) => names.flatMap(({ spelling }) => spelling.split(" ").map(termOf));

/** A name that comes later than this in a description is in a sentence about something else. */
const MOST_OPENING_WORDS = 4;

/** What a title such as "Honda EU2200i" leaves unsaid, the description's first words or the category may say. */
function impliedKinds({ title, description, category }: Described): Kind[] {
  // A maker's name for a thing may not fit in a title, and is then given in full below it.
  const isFullTitle = description.startsWith(title);
  const opening = wordsOf(description.split(isFullTitle ? "\n" : /[.!?]\s|\n/, 1).join());
  const { names, noun, isAccessory } = subjectOf(opening, namesInProse(opening));
  const named = names.filter(({ end }) => isFullTitle || (opening[end - 1] === noun && end <= MOST_OPENING_WORDS));
  const trailer = category === "trailers" && kindNamed("trailer");
  return [...(isAccessory ? [] : kindsOf(named)), ...(trailer ? [trailer] : [])];
}

/** All that a listing can be found by. */
export function lexemesOf(listing: Described): string[] {
  const [title, description] = [wordsOf(listing.title), wordsOf(listing.description)];
  const inTitle = namesInTitle(title);
  const everywhere = [...inTitle, ...namesInProse(description)];
  const { names, isAccessory, naming, noun } = subjectOf(title, inTitle);
  const isUnknown = names.length === 0 && !isAccessory;
  const kinds = isUnknown ? impliedKinds(listing) : kindsOf(names);
  const nouns = isUnknown ? [noun] : names.map(({ end }) => title[end - 1]);
  const modelNumbers = description.flatMap((word, at) => (word.isNumber ? joinedTerm(description[at - 1], word) : []));
  return [
    ...new Set([
      ...kinds.map(LEXEME.is),
      ...kinds.filter(({ id, name, isPart }) => id === name && !isPart).map(({ name }) => LEXEME.noun(termOf(name))),
      ...(isAccessory ? [] : termsOf(nouns.filter((word) => word !== undefined)).map(LEXEME.noun)),
      ...(isAccessory ? [] : [...withJoins(naming), ...spelledOut(names)].map(LEXEME.called)),
      ...kindsOf(everywhere).map(LEXEME.mentions),
      LEXEME.category(listing.category),
      ...withJoins(title),
      ...termsOf(description),
      ...modelNumbers,
      ...spelledOut(everywhere),
    ]),
  ];
}

/** The words of a title that a misspelt search may have meant. */
export const spellingsOf = (title: string): string[] =>
  wordsOf(title).flatMap(({ text }) => (/^[a-z]{4,}$/.test(text) ? [text] : []));
