import { expect, test } from "vitest";

import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();

test("a map is given the towns in its view, largest first, and no more than it can name", async () => {
  const namesIn = async (edges) => (await server.stranger.get(`/towns?${edges}`)).towns.map(({ name }) => name);
  const nearAustin = await namesIn("south=30&west=-98&north=30.7&east=-97.4");
  expect(nearAustin[0]).toBe("Austin");
  expect(nearAustin).toContain("Round Rock");
  expect(nearAustin).not.toContain("San Antonio");
  expect(await namesIn("south=-90&west=-180&north=90&east=180")).toHaveLength(80);
});
