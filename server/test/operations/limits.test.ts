import fs from "node:fs";
import http from "node:http";
import { Readable } from "node:stream";

import { afterAll, beforeAll, expect, test } from "vitest";

import { MAX_FEED_BYTES } from "@peer-rental/core/calendar";
import { MAX_PROJECT_ITEMS } from "@peer-rental/core/projects";
import { MAX_FRAME_BYTES } from "@peer-rental/core/realtime";

import { createListing } from "../support/listings.ts";
import { drawPhoto, photoForm } from "../support/media.ts";
import { createDatabase } from "../support/postgres.ts";
import { launchServer } from "../support/process.ts";
import { fillCart } from "../support/projects.ts";
import { openSocket } from "../support/realtime.ts";
import { START, hasPostgres, makeTempFolder } from "../support/server.ts";

const MEGABYTE = 2 ** 20;
const METRICS_TOKEN = "sample-metrics-token-0123456789";
const dataDir = makeTempFolder();
let server: Awaited<ReturnType<typeof launchServer>>, database, owner, listing;

beforeAll(async () => {
  database = hasPostgres ? await createDatabase(process.env.TEST_POSTGRES_URL) : undefined;
  const environment = { NODE_OPTIONS: "--max-old-space-size=192", DATABASE_URL: database?.url, METRICS_TOKEN };
  server = await launchServer(["demo", "--empty", "--data", dataDir], { environment });
  await server.stranger.post("/sandbox/clock", { to: START });
  owner = await server.user({ owner: true });
  listing = await createListing(owner);
});
afterAll(async () => {
  const exitCode = await server.stop();
  await database?.drop();
  fs.rmSync(dataDir, { recursive: true });
  expect(exitCode).toBe(0);
});

async function residentMegabytes() {
  const metrics = await server.clientFor(METRICS_TOKEN).get("/metrics");
  return Number(/^process_resident_memory_bytes (\d+)/m.exec(metrics)[1]) / MEGABYTE;
}

/** Sends a body of no stated length, a megabyte at a time, until it is answered or hung up on. */
function pour(path: string, type: string, megabytes: number, opening = "", closing = "") {
  const chunk = Buffer.alloc(MEGABYTE, "x");
  return new Promise((resolve) => {
    const headers = { authorization: `Bearer ${owner.token}`, "content-type": type };
    const request = http.request(server.url + path, { method: "POST", headers });
    request.on("response", ({ statusCode }) => (resolve(statusCode), request.destroy()));
    request.on("error", () => resolve("hung up"));
    Readable.from([opening, ...Array(megabytes).fill(chunk), closing]).pipe(request);
  });
}

test("forty oversized bodies of each kind at once are refused without being held in memory", async () => {
  const before = await residentMegabytes();
  const part = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
  const floods = [
    () => pour("/projects", "application/json", 50),
    () => pour("/media", "multipart/form-data; boundary=edge", 20, part, "\r\n--edge--"),
  ];
  for (const flood of floods) {
    let [answers, most] = [undefined, 0];
    void Promise.all(Array.from({ length: 40 }, flood)).then((all) => (answers = all));
    while (!answers) most = Math.max(most, await residentMegabytes());
    expect(answers.filter((answer) => answer !== 413 && answer !== "hung up")).toEqual([]);
    // Holding the photos up to their limit would take 600.
    expect(most - before).toBeLessThan(200);
  }
});

test("a calendar, a picture, a frame, a cart, a span and a page past their limits are refused", async () => {
  const path = `/listings/${listing.id}`;
  expect([413, "hung up"]).toContain(
    await pour(`${path}/calendar/import`, "text/calendar", MAX_FEED_BYTES / MEGABYTE + 1),
  );

  const vast = await drawPhoto({ width: 9000, height: 9000 }).jpeg({ quality: 1, optimiseCoding: false }).toBuffer();
  expect((await owner.try.post("/media", photoForm(vast))).status).toBe(413);

  const line = await openSocket(server, owner);
  line.send({ type: "msg", text: "x".repeat(MAX_FRAME_BYTES) });
  expect(await line.closeCode).toBe(1009);

  const renter = await server.user();
  const day = (count: number) => new Date(Date.UTC(2027, 6, 1 + count)).toISOString().slice(0, 10);
  const item = (count: number) => ({ listingId: listing.id, start: day(count), end: day(count) });
  const cart = await fillCart(
    renter,
    Array.from({ length: MAX_PROJECT_ITEMS }, (_, count) => item(count)),
  );
  const oneMore = await renter.try.post(`/projects/${cart.id}/items`, item(MAX_PROJECT_ITEMS));
  expect(oneMore.body.message).toContain(String(MAX_PROJECT_ITEMS));

  expect((await renter.get(`${path}/price?start=2027-06-01&end=2099-06-01`)).problem).toBeTruthy();
  for (const address of [`${path}/calendar?from=2027-06-01&to=2099-06-01`, "/bookings?limit=101"]) {
    expect((await renter.try.get(address)).status, address).toBe(422);
  }
});

test("a body that is wrong in thousands of places gets a short answer", async () => {
  const { status, body } = await owner.try.patch("/calendar/rules", { listingIds: Array(100_000).fill(0) });
  expect([status, body.errors.length <= 50]).toEqual([422, true]);
});
