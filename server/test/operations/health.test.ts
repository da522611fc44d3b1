import fs from "node:fs/promises";

import { expect, test, vi } from "vitest";

import { serverForSuite } from "../support/server.ts";

const server = serverForSuite({ mode: "serve" });

test("health is 503 while the data folder's disk is full, and 200 once there is room", async () => {
  const disk = await fs.statfs(server.dataDir);
  const statfs = vi.spyOn(fs, "statfs").mockResolvedValue({ ...disk, bavail: 100 });
  expect(await server.stranger.try.get("/health")).toMatchObject({ status: 503, body: { code: "disk_full" } });
  expect(statfs).toHaveBeenCalledWith(server.dataDir);

  statfs.mockRestore();
  expect(await server.stranger.get("/health")).toMatchObject({ mode: "serve" });
});
