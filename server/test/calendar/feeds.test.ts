import { once } from "node:events";
import fs from "node:fs";
import type http from "node:http";
import https from "node:https";
import { gzipSync } from "node:zlib";

import ICAL from "ical.js";
import { generate } from "selfsigned";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";

import { MAX_FEED_BYTES } from "@peer-rental/core/calendar";

import { createFeedFetcher } from "../../src/providers/feeds/index.ts";
import { busyDates, busyInJune, calendarFile, days, importCalendar, readCalendar, stay } from "../support/calendar.ts";
import { createListing } from "../support/listings.ts";
import { START, TestServer, serverForSuite } from "../support/server.ts";

const SAMPLES = new URL("../../../../shared/calendars/", import.meta.url);
const hasSamples = fs.existsSync(SAMPLES);
if (!hasSamples) console.warn("Skipping the files from real calendar programs: there is no ../shared/calendars.");

const { private: key, cert } = await generate([{ name: "commonName", value: "127.0.0.1" }], {
  keyType: "ec",
  algorithm: "sha256",
  extensions: [{ name: "subjectAltName", altNames: [{ type: 7, ip: "127.0.0.1" }] }],
});

/** Another service's calendar server, on loopback. Like Microsoft 365, it refuses clients that aren't browsers. */
const remote = { origin: "", requests: 0, answer: null as http.RequestListener };
const remoteServer = https.createServer({ key, cert }, (request, response) => {
  remote.requests++;
  if (/^Mozilla\/5\.0 \(.+\) Chrome\/\d+/.test(request.headers["user-agent"])) remote.answer(request, response);
  else response.writeHead(500).end();
});
const serve = (body, status = 200) => (remote.answer = (_request, response) => response.writeHead(status).end(body));
const ALLOW_LOOPBACK = { allowPrivateIPAddress: true, ca: cert };

let fetchTimeoutMs: number | undefined;
const server = serverForSuite({
  providers: () => ({ feeds: { fetch: (url) => createFeedFetcher(ALLOW_LOOPBACK, fetchTimeoutMs).fetch(url) } }),
});
let owner, id;

beforeAll(async () => {
  await once(remoteServer.listen(0, "127.0.0.1"), "listening");
  remote.origin = `https://127.0.0.1:${remoteServer.address().port}`;
});
afterAll(() => void remoteServer.close().closeAllConnections());
beforeEach(async () => {
  [remote.requests, fetchTimeoutMs] = [0, undefined];
  owner = await server.user({ owner: true });
  ({ id } = await createListing(owner, { rateHour: 800 }));
});

const JUNE_STAY = calendarFile(stay("20270603", "20270606", "SUMMARY:Guest Name", "DESCRIPTION:Phone 555 0100"));
const sources = async () => (await owner.get(`/listings/${id}/calendar/sources`)).items;

describe("an upload", () => {
  test("leaves a stay's checkout day free, and stores no guest's name", async () => {
    const { body } = await importCalendar(owner, id, JUNE_STAY);
    expect(body).toMatchObject({ kind: "upload", blockCount: 1, lastReadAt: START, warning: null });
    expect(await busyInJune(owner, id)).toEqual([3, 4, 5]);
    const stored = await Promise.all(
      ["blocks", "calendarSources"].map((table) => server.ctx.db.selectFrom(table).selectAll().execute()),
    );
    expect(JSON.stringify(stored)).not.toMatch(/Guest|Phone/);
  });

  test("replaces the last one, so a stay moved by a day is still one block", async () => {
    await importCalendar(owner, id, JUNE_STAY);
    await importCalendar(owner, id, calendarFile(stay("20270604", "20270607")));
    expect((await readCalendar(owner, id)).blocks).toMatchObject([{ ...days("06-04", "06-06"), reason: "imported" }]);
  });

  test("of thousands of events rewrites only those that changed", async () => {
    const hourlyFrom = (day) =>
      calendarFile([`DTSTART:${day}T000000`, "DURATION:PT10M", "RRULE:FREQ=HOURLY;COUNT=2400"]);
    const blocksAfter = async (day) => {
      await importCalendar(owner, id, hourlyFrom(day));
      return (await readCalendar(owner, id, "2027-06-01", "2027-12-31")).blocks;
    };
    const [before, after] = [await blocksAfter("20270601"), await blocksAfter("20270721")];
    expect(after).toHaveLength(2400);
    expect(after.slice(0, 1200)).toEqual(before.slice(1200));
    expect(after.at(-1)).toMatchObject({ start: "2027-10-28T23:00", reason: "imported", note: "Uploaded file" });
  });

  test("that is no calendar, too large or endless changes nothing", async () => {
    await importCalendar(owner, id, JUNE_STAY);
    const before = await sources();
    const endless = calendarFile(["DTSTART:20270603T090000Z", "RRULE:FREQ=SECONDLY"]);
    for (const file of ["date,guest\n2027-06-03,someone", "", Buffer.from([0xff, 0xd8, 0, 0]), endless]) {
      expect((await importCalendar(owner, id, file)).status).toBe(422);
    }
    expect((await importCalendar(owner, id, JUNE_STAY.padEnd(MAX_FEED_BYTES + 1, "\n"))).status).toBe(413);
    expect((await importCalendar(await server.user(), id, JUNE_STAY)).status).toBe(404);
    expect([await sources(), await busyInJune(owner, id)]).toEqual([before, [3, 4, 5]]);
  });

  test("says which events it skipped, and says so when it blocks nothing", async () => {
    const mixed = await importCalendar(owner, id, calendarFile(["SUMMARY:Someday"], stay("20270603", "20270604")));
    expect(mixed.body).toMatchObject({ blockCount: 1, warning: expect.stringMatching(/"Someday" has no start/) });
    const markedFree = calendarFile(["DTSTART:20270603T090000", "DURATION:PT1H", "TRANSP:TRANSPARENT"]);
    expect((await importCalendar(owner, id, markedFree)).body.warning).toMatch(/blocks nothing/);
  });

  test("sent twice at once leaves the blocks of one file", async () => {
    const hourly = (day) => calendarFile([`DTSTART:${day}T000000`, "DURATION:PT10M", "RRULE:FREQ=HOURLY;COUNT=1200"]);
    await Promise.all([importCalendar(owner, id, hourly("20270601")), importCalendar(owner, id, hourly("20270901"))]);
    const { blocks } = await readCalendar(owner, id, "2027-06-01", "2027-12-31");
    expect(blocks).toHaveLength(1200);
    expect(["2027-07-20T23:00", "2027-10-20T23:00"]).toContain(blocks.at(-1).start);
    expect(blocks[0].start < "2027-07").toBe(blocks.at(-1).start < "2027-08");
  });

  test("with no events frees nothing until the owner confirms, and nor does Free", async () => {
    await importCalendar(owner, id, JUNE_STAY);
    const { body: source } = await importCalendar(owner, id, calendarFile());
    const { skipped } = await owner.post(`/listings/${id}/blocks/free`, days("06-01", "06-30"));
    expect(skipped[0].reason).toBe('Dates from "Uploaded file" stay until they leave that calendar.');
    expect([source.awaitsConfirmation, await busyInJune(owner, id)]).toEqual([true, [3, 4, 5]]);

    await owner.post(`/calendar/sources/${source.id}/confirm-empty`);
    expect(await busyInJune(owner, id)).toEqual([]);
  });
});

describe("a linked calendar", () => {
  function link() {
    serve(JUNE_STAY);
    return owner.post(`/listings/${id}/calendar/sources`, {
      url: ` ${remote.origin.replace("https", "webcal")}/cabin.ics `,
    });
  }
  const unlinkAll = async () => {
    for (const source of await sources()) await owner.delete(`/calendar/sources/${source.id}`);
  };

  test("that names a unit takes only that one, and goes when the unit does", async () => {
    await owner.patch(`/listings/${id}`, { quantity: 3 });
    const unitId = (await owner.get(`/listings/${id}/units`)).items[2].id;
    serve(JUNE_STAY);
    await owner.post(`/listings/${id}/calendar/sources`, { url: `${remote.origin}/cabin.ics`, unitId });
    const freeOnJun4 = async () => (await readCalendar(owner, id)).days[3].freeUnits;
    expect(await freeOnJun4()).toBe(2);
    await owner.patch(`/listings/${id}`, { quantity: 2 });
    expect([await freeOnJun4(), await sources()]).toEqual([2, []]);
  });

  test("is read every 15 minutes and on demand, and removing it frees its dates", async () => {
    const source = await link();
    expect(source).toMatchObject({ kind: "link", name: "127.0.0.1", url: `${remote.origin}/cabin.ics` });

    serve(calendarFile(stay("20270610", "20270611")));
    await server.skip({ minutes: 14 });
    expect(await busyInJune(owner, id)).toEqual([3, 4, 5]);
    await server.skip({ minutes: 1 });
    expect(await busyInJune(owner, id)).toEqual([10]);

    serve(calendarFile(stay("20270620", "20270621")));
    expect((await (await server.user()).try.post(`/calendar/sources/${source.id}/refresh`)).status).toBe(404);
    await owner.post(`/calendar/sources/${source.id}/refresh`);
    expect([await busyInJune(owner, id), remote.requests]).toEqual([[20], 3]);

    await unlinkAll();
    expect(await busyInJune(owner, id)).toEqual([]);
  });

  test.each([
    ["fails", "", 503, /error \(503\)/],
    ["turns into a sign-in page", "<html>Sign in</html>", 200, /isn't a calendar/],
    ["comes back empty", calendarFile(), 200, /no events/],
  ])("that %s frees nothing, and warns the owner once", async (_name, body, status, warning) => {
    const { lastReadAt } = await link();
    serve(body, status);
    await server.skip({ minutes: 15 });
    await server.skip({ minutes: 15 });
    expect(await sources()).toMatchObject([{ lastReadAt, warning: expect.stringMatching(warning) }]);
    expect(await busyInJune(owner, id)).toEqual([3, 4, 5]);
    expect((await owner.get("/notices")).items).toMatchObject([{ body: expect.stringMatching(warning) }]);

    serve(JUNE_STAY);
    await server.skip({ minutes: 15 });
    const [recovered] = await sources();
    expect(recovered).toMatchObject({ warning: null, awaitsConfirmation: false });
    expect((await owner.try.post(`/calendar/sources/${recovered.id}/confirm-empty`)).status).toBe(409);
    await unlinkAll();
  });

  test("is followed through a redirect and unpacked, and a hang later changes nothing", async () => {
    remote.answer = ({ url }, response) =>
      url === "/new.ics"
        ? response.writeHead(200, { "content-encoding": "gzip" }).end(gzipSync(JUNE_STAY))
        : response.writeHead(301, { location: "/new.ics" }).end();
    await owner.post(`/listings/${id}/calendar/sources`, { url: `${remote.origin}/old.ics` });
    expect(await busyInJune(owner, id)).toEqual([3, 4, 5]);

    [remote.answer, fetchTimeoutMs] = [() => undefined, 200];
    await server.skip({ minutes: 15 });
    expect(await sources()).toMatchObject([{ warning: expect.stringMatching(/too long to answer/) }]);
    expect(await busyInJune(owner, id)).toEqual([3, 4, 5]);
    await unlinkAll();
  });

  test("that gains an unreadable event goes on blocking the others, and tells the owner once", async () => {
    await link();
    serve(calendarFile(["SUMMARY:Someday"], stay("20270610", "20270611")));
    await server.skip({ minutes: 15 });
    await server.skip({ minutes: 15 });
    expect(await busyInJune(owner, id)).toEqual([10]);
    expect((await owner.get("/notices")).items).toMatchObject([{ body: expect.stringMatching(/"Someday" has no/) }]);
    await unlinkAll();
  });

  test("is refused at its field if it is a repeat, unreadable, not https or the listing's own", async () => {
    await link();
    serve("Not found", 404);
    const own = new URL((await owner.get(`/listings/${id}/calendar/addresses`)).listing).pathname;
    const attempts = {
      [`${remote.origin}/cabin.ics`]: /already linked/,
      [`${remote.origin}/other.ics`]: /error \(404\)/,
      "feeds.example/cabin.ics": /starts with https/,
      [`${remote.origin.replace("https", "http")}/cabin.ics`]: /starts with https/,
      [remote.origin + own]: /own address/,
    };
    for (const [url, message] of Object.entries(attempts)) {
      const { body } = await owner.try.post(`/listings/${id}/calendar/sources`, { url });
      expect(body.errors).toEqual([{ path: "url", message: expect.stringMatching(message) }]);
    }
    expect(await sources()).toHaveLength(1);
    await unlinkAll();
  });
});

describe("the fetcher", () => {
  test("doesn't connect to an address that isn't public", async () => {
    let connections = 0;
    const count = () => connections++;
    remoteServer.on("connection", count);
    for (const url of [remote.origin, remote.origin.replace("https:", "http:")]) {
      await expect(createFeedFetcher().fetch(url)).rejects.toThrow(/public internet/);
    }
    remoteServer.off("connection", count);
    expect(connections).toBe(0);
  });

  test("checks the address again after a redirect", async () => {
    remote.answer = ({ url }, response) =>
      url === "/moved"
        ? response.end("here")
        : response.writeHead(302, { location: "/moved", connection: "close" }).end();
    expect(await createFeedFetcher(ALLOW_LOOPBACK).fetch(remote.origin)).toBe("here");

    remote.requests = 0;
    const onlyAtFirst = createFeedFetcher({ ...ALLOW_LOOPBACK, filter: () => remote.requests === 0 });
    await expect(onlyAtFirst.fetch(remote.origin)).rejects.toThrow(/public internet/);
    expect(remote.requests).toBe(1);
  });

  test("gives up on an answer that never ends, or that unpacks past the limit", async () => {
    remote.answer = (_request, response) => response.write("BEGIN:VCALENDAR");
    await expect(createFeedFetcher(ALLOW_LOOPBACK, 200).fetch(remote.origin)).rejects.toThrow(/too long/);

    const packed = gzipSync(Buffer.alloc(MAX_FEED_BYTES + 1));
    remote.answer = (_request, response) => response.writeHead(200, { "content-encoding": "gzip" }).end(packed);
    await expect(createFeedFetcher(ALLOW_LOOPBACK).fetch(remote.origin)).rejects.toThrow(/larger than 5 MB/);
  });
});

describe("our own feed", () => {
  const addresses = () => owner.get(`/listings/${id}/calendar/addresses`);
  const fetchFeed = (address) => server.stranger.try.get(address.replace(server.url, ""));
  const eventsAt = async (address) =>
    new ICAL.Component(ICAL.parse((await fetchFeed(address)).body))
      .getAllSubcomponents("vevent")
      .map((event) => new ICAL.Event(event));

  beforeEach(async () => {
    await owner.post(`/listings/${id}/blocks`, { ...days("06-03", "06-05"), note: "Gate code 1234" });
    await owner.post(`/listings/${id}/blocks`, days("06-08T09:00", "06-08T12:00"));
    await owner.post(`/listings/${id}/blocks`, { ...days("06-13"), weekly: true, repeatUntil: "2027-06-20" });
    await owner.post(`/listings/${id}/service-records`, { ...days("06-30"), title: "Brakes" });
  });

  test("parses in an independent library to the same days, without notes or imported blocks", async () => {
    const ownDays = await busyInJune(owner, id);
    await importCalendar(owner, id, calendarFile(stay("20270625", "20270626")));
    const { listing } = await addresses();
    const events = await eventsAt(listing);
    expect(events.map(({ startDate, endDate }) => `${startDate} ${endDate}`)).toEqual([
      "2027-06-03 2027-06-06",
      "2027-06-08T14:00:00Z 2027-06-08T17:00:00Z",
      "2027-06-13 2027-06-14",
      "2027-06-20 2027-06-21",
      "2027-06-30 2027-07-01",
    ]);

    const { body, headers } = await fetchFeed(listing);
    expect(headers.get("content-type")).toBe("text/calendar; charset=utf-8");
    expect(body).not.toMatch(/Gate|Brakes/);
    const copy = await createListing(owner);
    await importCalendar(owner, copy.id, body);
    expect(await busyInJune(owner, copy.id)).toEqual(ownDays);
  });

  test("names each event's unit, and can be narrowed to one", async () => {
    await owner.patch(`/listings/${id}`, { title: "Trailer", quantity: 2 });
    const [first, second] = (await owner.get(`/listings/${id}/units`)).items;
    const titlesOn = async (unit) =>
      new Set((await eventsAt(`${(await addresses()).listing}?unit=${unit.id}`)).map(({ summary }) => summary));
    expect(await titlesOn(first)).toEqual(new Set(["Blocked: Trailer", "Service: Trailer (#1)"]));
    expect(await titlesOn(second)).toEqual(new Set(["Blocked: Trailer"]));
  });

  test("keeps its events' ids through other edits", async () => {
    const ids = async () => (await eventsAt((await addresses()).listing)).map(({ uid }) => uid);
    const before = await ids();
    await owner.post(`/listings/${id}/blocks/free`, days("06-13"));
    expect(new Set(before).size).toBe(5);
    expect(await ids()).toEqual(before.toSpliced(2, 1));
  });

  test("of a new listing still has a component", async () => {
    const { listing } = await owner.get(`/listings/${(await createListing(owner)).id}/calendar/addresses`);
    const components = new ICAL.Component(ICAL.parse((await fetchFeed(listing)).body)).getAllSubcomponents();
    expect(components.map(({ name }) => name)).toEqual(["vtimezone"]);
  });

  test("gives many weekly blocks as rules, which block the same time", async () => {
    const listingIds = [id];
    while (listingIds.length < 26) listingIds.push((await createListing(owner)).id);
    await owner.post("/calendar/blocks", { listingIds, ...days("10-26T09:00", "10-26T11:00"), weekly: true });
    await owner.post("/calendar/blocks", { listingIds, ...days("10-28"), weekly: true, repeatUntil: "2027-11-11" });
    const { fleet } = await addresses();
    expect(await eventsAt(fleet)).toHaveLength(4 + 2 * 26);

    const copy = await createListing(owner, { rateHour: 800 });
    await importCalendar(owner, copy.id, (await fetchFeed(fleet)).body);
    const { blocks } = await readCalendar(owner, copy.id, "2027-11-01", "2027-11-19");
    expect(blocks.map(({ start }) => start.slice(5))).toEqual([
      ...["11-02T09:00", "11-04", "11-09T09:00", "11-11", "11-16T09:00"],
    ]);
  });

  test("keeps a title as text", async () => {
    const title = "Saw, 10\\n; END:VEVENT";
    await owner.patch(`/listings/${id}`, { title });
    expect((await eventsAt((await addresses()).listing))[0].summary).toBe(`Blocked: ${title}`);
  });

  test("for the fleet has every listing, and either address can be replaced", async () => {
    const other = await createListing(owner);
    await owner.post(`/listings/${other.id}/blocks`, days("07-04"));
    const old = await addresses();
    expect([(await eventsAt(old.listing)).length, (await eventsAt(old.fleet)).length]).toEqual([5, 6]);

    const fresh = await owner.post(`/listings/${id}/calendar/addresses/replace`, { scope: "fleet" });
    expect(fresh.listing).toBe(old.listing);
    expect([(await fetchFeed(old.fleet)).status, (await fetchFeed(fresh.fleet)).status]).toEqual([404, 200]);
  });
});

test("an uploaded repeat with no end still blocks five years on", async () => {
  const later = await new TestServer().start();
  try {
    const owner = await later.user({ owner: true });
    const { id } = await createListing(owner);
    await importCalendar(owner, id, calendarFile(stay("20270603", "20270604", "SUMMARY:Guest", "RRULE:FREQ=YEARLY")));
    await later.setClock("2032-05-01");
    expect(await busyDates(owner, id, "2032-06-01", "2032-06-30")).toEqual(["2032-06-03"]);
    expect(JSON.stringify(await later.ctx.db.selectFrom("calendarSources").selectAll().execute())).not.toMatch(/Guest/);
  } finally {
    await later.stop();
  }
});

describe.skipIf(!hasSamples)("files from real programs", () => {
  const cases = hasSamples ? JSON.parse(fs.readFileSync(new URL("expected.json", SAMPLES), "utf8")).cases : [];
  afterAll(() => server.setClock(START));

  test.for(cases)("$file gives its days with CRLF, LF and a BOM", async ({ file, from, to, busy }) => {
    await server.setClock(new Date(Date.parse(from) - 86_400_000));
    const text = fs.readFileSync(new URL(file, SAMPLES), "utf8").replaceAll("\r\n", "\n");
    for (const variant of [text, text.replaceAll("\n", "\r\n"), `\uFEFF${text}`]) {
      const listing = await createListing(owner);
      expect((await importCalendar(owner, listing.id, variant)).status).toBe(200);
      expect(await busyDates(owner, listing.id, from, to)).toEqual(busy);
    }
  });
});
