import { execFile } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { promisify } from "node:util";

import { expect, onTestFinished, test } from "vitest";

import { book } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { launchServer } from "../support/process.ts";
import { START, makeTempFolder } from "../support/server.ts";

const ROOT = fileURLToPath(new URL("../../..", import.meta.url));

// Run from an npm script, this process carries settings that a user's shell would not have.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(config_local_prefix|package|lifecycle|command)|NODE_ENV|VITEST)/.test(name),
  ),
);
const npm = (cwd, ...args) => promisify(execFile)("npm", args, { cwd, env, maxBuffer: 1 << 26 });

const SOURCES = {
  async "a packed tarball"(folder) {
    await npm(ROOT, "pack", "--pack-destination", folder);
    return path.join(
      folder,
      fs.readdirSync(folder).find((name) => name.endsWith(".tgz")),
    );
  },
  "a git address": () => `git+${pathToFileURL(ROOT).href}`,
};

test.each(Object.keys(SOURCES))(
  "installed from %s, the demo serves the app and takes a booking",
  { timeout: 900_000 },
  async (source) => {
    const folder = makeTempFolder();
    onTestFinished(() => fs.rmSync(folder, { recursive: true, force: true }));
    fs.writeFileSync(path.join(folder, "package.json"), "{}");
    await npm(folder, "install", await SOURCES[source](folder));

    const cli = path.join(folder, "node_modules/.bin/peer-rental");
    const server = await launchServer(["demo", "--empty", "--data", path.join(folder, "data")], { cli });
    onTestFinished(() => server.stop());

    const [, script] = /<script src="([^"]+)"/.exec(await server.stranger.get("/app/"));
    expect((await server.stranger.try.get(script)).status).toBe(200);
    await server.stranger.post("/sandbox/clock", { to: START });
    const listing = await createListing(await server.user({ owner: true }));
    expect(await book(await server.user(), { listingId: listing.id })).toMatchObject({
      status: "requested",
      total: 14_160,
    });
  },
);
