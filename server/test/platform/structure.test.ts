import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { expect, test } from "vitest";

const ROOT = fileURLToPath(new URL("../../..", import.meta.url));

/** For each folder in `parent`, the sibling folders that its source imports. */
function importsBetweenFolders(parent: string): Map<string, Set<string>> {
  const base = path.join(ROOT, parent);
  const graph = new Map();
  for (const file of fs.readdirSync(base, { recursive: true, encoding: "utf8" })) {
    if (!/[\\/].*\.tsx?$/.test(file) || /\.test\.|testing/.test(file)) continue;
    const [folder] = file.split(path.sep);
    for (const [, source] of fs
      .readFileSync(path.join(base, file), "utf8")
      .matchAll(/(?:from |import\()"([.@][./][^"]+)"/g)) {
      const target = source.startsWith("@/")
        ? path.join(ROOT, "app/src", source.slice(2))
        : path.resolve(base, path.dirname(file), source);
      const [other] = path.relative(base, target).split(path.sep);
      if (other !== ".." && other !== folder) graph.set(folder, (graph.get(folder) ?? new Set()).add(other));
    }
  }
  return graph;
}

function findRing(graph, folder, trail = [], cleared = new Set()) {
  if (trail.includes(folder)) return [...trail.slice(trail.indexOf(folder)), folder].join(" → ");
  if (cleared.has(folder)) return undefined;
  for (const next of graph.get(folder) ?? []) {
    const ring = findRing(graph, next, [...trail, folder], cleared);
    if (ring) return ring;
  }
  cleared.add(folder);
  return undefined;
}

test.each(["core/src", "server/src/modules", "app/src/features"])(
  "no folders in %s import each other in a ring",
  (parent) => {
    const graph = importsBetweenFolders(parent);
    expect([...graph.keys()].map((folder) => findRing(graph, folder)).filter(Boolean)).toEqual([]);
  },
);
