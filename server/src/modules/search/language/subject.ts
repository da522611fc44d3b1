import { type Name, lineOf } from "./names.ts";
import { GENERIC_NOUNS } from "./vocabulary.ts";
import type { Word } from "./words.ts";

/** What a title or a search is about, as opposed to what it only mentions. */
export interface Subject {
  /** The kinds that it is. Several, in "tables and chairs". None, if the vocabulary lacks it. */
  names: Name[];
  /** It is a part, or something for use with equipment. */
  isAccessory: boolean;
  /** The words before any "with" or "for". */
  naming: Word[];
  /** The last word of the first phrase, which in English is the noun. */
  noun?: Word;
}

const BUNDLES = new Set(["kit", "set", "combo", "bundle", "package"]);

/** With one of these, an owner turns from the item to what comes with it: "chainsaw new chain". */
const ASIDES = new Set("new sharp extra fresh good great has comes needs works runs".split(" "));

const rootOf = ({ kind }: Name) => lineOf(kind).at(-1);

/** Splits `names`, which are in order, wherever the words between two of them satisfy `isBreak`. */
function splitNames(names: Name[], words: Word[], isBreak: (word: Word) => boolean): Name[][] {
  const groups: Name[][] = [];
  names.forEach((name, position) => {
    const previous = names[position - 1];
    if (previous && !words.slice(previous.end, name.start + 1).some(isBreak)) groups.at(-1)?.push(name);
    else groups.push([name]);
  });
  return groups;
}

/**
 * The last name of a phrase is what it is: a "kayak trailer" is no kayak, and a "generator cover" no generator. What
 * follows a comma, "with" or "for" is a detail.
 */
export function subjectOf(words: Word[], names: Name[]): Subject {
  const detailsAt = words.findIndex(
    ({ link }, position) => link === "for" || (link === "with" && !isBareBundle(words, names, position)),
  );
  const naming = detailsAt < 0 ? words : words.slice(0, detailsAt);
  const pauseAt = naming.findIndex(({ link }) => link === "pause");
  const noun = naming
    .slice(0, pauseAt < 0 ? undefined : pauseAt)
    .findLast(({ text }) => /^\p{L}{2,}$/u.test(text) && !BUNDLES.has(text) && !GENERIC_NOUNS.includes(text));
  // A "bolt cutter" is no bolt, though the vocabulary lacks it.
  const describesNoun = ({ end }: Name) =>
    noun?.link === "none" && words[end] === noun && names.every(({ kind, start }) => kind.isPart && start !== end);
  const named = names.filter(
    (name) => name.end <= naming.length && !(name.kind.isPart && (isIncluded(words, name.end) || describesNoun(name))),
  );

  // A number after equipment begins its details too, as in "chainsaw 18 in. bar".
  const phrases = splitNames(
    named,
    words,
    ({ text, link, isNumber }) => link === "pause" || ASIDES.has(text) || (isNumber && link === "none"),
  );
  const phrase = phrases.find((group) => group.some(({ kind }) => !kind.isPart)) ?? phrases[0] ?? [];
  const items = splitNames(phrase, words, ({ link }) => link === "and");
  const lastItem = items.at(-1) ?? [];
  // In "trimmer and edger line", the part belongs to both.
  const sharesPart = lastItem.at(-1)?.kind.isPart && lastItem.some(({ kind }) => !kind.isPart);
  const heads = (sharesPart ? [lastItem] : items).flatMap((item) =>
    item.filter((name) => rootOf(name) === rootOf(item.at(-1) ?? name)),
  );

  const isSpare = naming.some(({ text }) => text === "replacement");
  const equipment = isSpare ? [] : heads.filter(({ kind }) => !kind.isPart);
  const isForEquipment = words[detailsAt]?.link === "for" && names.some(({ kind }) => !kind.isPart);
  return {
    names: equipment.length > 0 ? equipment : heads.filter(({ kind }) => kind.isPart),
    isAccessory: equipment.length === 0 && (isSpare || heads.length > 0 || isForEquipment),
    naming,
    noun,
  };
}

/** Whether the words from `position` read "and charger included", so that the part before them is an extra too. */
const isIncluded = (words: Word[], position: number) =>
  words[position]?.link === "and" && words[position + 1]?.text === "included";

/** "Combo kit with miter saw" has yet to say what it holds when it reaches "with". */
const isBareBundle = (words: Word[], names: Name[], position: number) =>
  BUNDLES.has(words[position - 1]?.text ?? "") && !names.some(({ end }) => end <= position);
