import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { expect, test } from "vitest";

const ROOT = fileURLToPath(new URL("../../..", import.meta.url));

const withoutEnding = (file: string) => file.replace(/(\.web)?\.tsx?$/, "");

/** Each import from one source file in `parent` to another, types included, as two paths relative to `parent`. */
function importsWithin(parent: string): [string, string][] {
  const base = path.join(ROOT, parent);
  const files = fs.readdirSync(base, { recursive: true, encoding: "utf8" });
  return files
    .filter((file) => /\.tsx?$/.test(file) && !/\.test\.|testing/.test(file))
    .flatMap((file) =>
      [...fs.readFileSync(path.join(base, file), "utf8").matchAll(/(?:from |import\()"([.@][./][^"]+)"/g)]
        .map(([, source]) =>
          source.startsWith("@/")
            ? path.join(ROOT, "app/src", source.slice(2))
            : path.resolve(base, path.dirname(file), source),
        )
        .map((target): [string, string] => [withoutEnding(file), withoutEnding(path.relative(base, target))]),
    )
    .filter(([, target]) => !target.startsWith(".."));
}

function findRings(edges: [string, string][]): string[] {
  const graph = new Map<string, Set<string>>();
  for (const [from, to] of edges) if (from !== to) graph.set(from, (graph.get(from) ?? new Set()).add(to));
  expect(graph.size).toBeGreaterThan(0);

  const rings = [];
  const cleared = new Set();
  function visit(node: string, trail: string[]) {
    if (trail.includes(node)) rings.push([...trail.slice(trail.indexOf(node)), node].join(" → "));
    if (trail.includes(node) || cleared.has(node)) return;
    for (const next of graph.get(node) ?? []) visit(next, [...trail, node]);
    cleared.add(node);
  }
  for (const node of graph.keys()) visit(node, []);
  return rings;
}

test.each(["core/src", "server/src/modules", "app/src/features"])(
  "no folders in %s import each other in a ring",
  (parent) => {
    const folderOf = (file: string) => file.split(path.sep)[0];
    expect(findRings(importsWithin(parent).map(([from, to]) => [folderOf(from), folderOf(to)]))).toEqual([]);
  },
);

test.each(["core/src", "server/src", "app/src"])("no files in %s import each other in a ring", (parent) => {
  expect(findRings(importsWithin(parent))).toEqual([]);
});
