import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { expect, test } from "vitest";

import { BOOKING_TABLE } from "../../src/modules/bookings/table.ts";
import { SALE_TABLE } from "../../src/modules/sales/table.ts";

const DOC = fileURLToPath(new URL("../../../docs/bookings.md", import.meta.url));

function draw(first: string, { actions, answers, deadlines }): string {
  const rows: [string, any][] = [actions, answers, deadlines].flatMap(Object.entries);
  const arrows = new Map<string, string[]>();
  for (const [name, { from, to, once, by, at }] of rows) {
    const label = `${name} (${by?.join(", ") ?? (at ? "deadline" : "provider")})${once ? "*" : ""}`;
    for (const status of to ? from.filter((status) => status !== to) : []) {
      const arrow = `${status} --> ${to}`;
      arrows.set(arrow, [...(arrows.get(arrow) ?? []), label]);
    }
  }
  const lines = [...arrows].map(([arrow, labels]) => `${arrow}: ${labels.join("<br>")}`);
  return ["```mermaid\nstateDiagram-v2", `[*] --> ${first}`, ...lines].join("\n  ") + "\n```";
}

test("the diagrams in docs/bookings.md are those of the tables (run with -u to redraw them)", async () => {
  const diagrams = [draw("requested", BOOKING_TABLE), draw("confirming", SALE_TABLE)];
  const redrawn = readFileSync(DOC, "utf8").replaceAll(/```mermaid\n[^`]*```/g, () => diagrams.shift());
  expect(diagrams).toEqual([]);
  await expect(redrawn).toMatchFileSnapshot(DOC);
});
