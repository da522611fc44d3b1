// The icon font has over 7,000 icons. This writes a copy of it, and of its list of names, with only those in use.
import fs from "node:fs";
import path from "node:path";

// @ts-expect-error The package has no types.
import subsetFont from "subset-font";

import { ROOT } from "./steps.js";

const ICON_SET = path.join(ROOT, "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons");
/** Paper's components name icons of their own. */
const SOURCES = ["app/src", "core/src", "node_modules/react-native-paper/src"];

/** @param {string} folder */
const quotedWordsIn = (folder) =>
  fs
    .readdirSync(path.join(ROOT, folder), { recursive: true, encoding: "utf8" })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .flatMap(
      (name) => fs.readFileSync(path.join(ROOT, folder, name), "utf8").match(/(?<=["'`])[\w-]+(?=["'`])/g) ?? [],
    );

/**
 * Any quoted word in the source that names an icon counts as in use, along with its outlined form.
 * @param {string} output A folder.
 */
export async function cutIcons(output) {
  const words = new Set(SOURCES.flatMap(quotedWordsIn));
  /** @type {Record<string, number>} */
  const codePoints = JSON.parse(fs.readFileSync(path.join(ICON_SET, "glyphmaps/MaterialCommunityIcons.json"), "utf8"));
  const used = Object.entries(codePoints).filter(
    ([name]) => words.has(name) || words.has(name.replace(/-outline$/, "")),
  );

  const font = fs.readFileSync(path.join(ICON_SET, "Fonts/MaterialCommunityIcons.ttf"));
  const characters = String.fromCodePoint(...used.map(([, codePoint]) => codePoint));
  fs.mkdirSync(output, { recursive: true });
  fs.writeFileSync(path.join(output, "MaterialCommunityIcons.ttf"), await subsetFont(font, characters));
  fs.writeFileSync(path.join(output, "MaterialCommunityIcons.json"), JSON.stringify(Object.fromEntries(used)));
}
