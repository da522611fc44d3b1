import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { errorBodySchema } from "@peer-rental/core/api";

import { expectSoundBooks } from "../support/invariants.ts";
import { createListing } from "../support/listings.ts";
import { serverForSuite } from "../support/server.ts";
import { listOperations, schemasOf } from "./api-document.ts";
import { BROKEN_BODIES, ODD_VALUES, badValues, replaceAt } from "./bad-values.ts";
import { calendarWith } from "./town.ts";
import { PARTNER_KEY, validRequest } from "./valid-requests.ts";

const server = serverForSuite({
  environment: { TRACKING_PARTNER_KEY: PARTNER_KEY },
  // No generated address is ever fetched.
  providers: () => ({ feeds: { fetch: async () => calendarWith("2028-01-01") } }),
});

const DEVELOPERS_WORDS =
  /Invalid (input|option|string|ISO|[UG]UID|Date)|Too (big|small)|Unrecognized|\b(undefined|NaN|Infinity|null)\b|\[object|\.[jt]s:\d|e\+\d/;
/** What a request that did take effect can cause in the next: its record is gone or has moved on. */
const OVERTAKEN = [401, 403, 404, 409, 429];

const valuesSent = new Set();

// Half of a surrogate pair has no UTF-8 form, so it goes as the bytes that a careless encoder would write.
const inUrl = (value: unknown) => String(value).split("\ud800").map(encodeURIComponent).join("%ED%A0%80");

function send(route: string, type: string | undefined, user, { path, query, body }) {
  const [method, pattern] = route.split(" ");
  const search = Object.entries(query ?? {}).flatMap(([name, value]) =>
    (Array.isArray(value) ? [...value, ...value] : [value]).flatMap((each) =>
      each === undefined ? [] : `${name}=${inUrl(each)}`,
    ),
  );
  const address = `${pattern.replace(/:(\w+)/g, (_, name) => inUrl(path[name]) || "-")}?${search.join("&")}`;
  const headers = { "idempotency-key": randomUUID(), ...(type && { "content-type": type }) };
  return user.try[method.toLowerCase()](address, body, headers);
}

function* badRequests(route: string, type: string | undefined, schemas, valid) {
  for (const [part, schema] of Object.entries(schemas)) {
    for (const [trail, value] of badValues(schema, valid[part])) {
      if (part !== "body" && trail.length === 0) continue;
      valuesSent.add(value);
      const label = `${[part, ...trail].join(".")} = ${JSON.stringify(value)?.slice(0, 40)}`;
      yield { label, type, change: (parts) => replaceAt(parts, [part, ...trail], value) };
    }
  }
  if (route.startsWith("GET")) return;
  for (const [type, body] of BROKEN_BODIES) {
    yield {
      label: `${type}: ${String(body).slice(0, 20)}`,
      type,
      isRaw: true,
      change: (parts) => ({ ...parts, body }),
    };
  }
}

function faultIn({ status, body, headers }): string | undefined {
  const logged = server.errors.splice(0).map(({ err }: any) => `${err?.message} ${err?.stack?.split("\n")[0]}`);
  if (status >= 500 || logged.length > 0) return `${status} ${logged}`;
  if (status < 400 || headers.get("content-type").includes("html")) return undefined;
  if (!errorBodySchema.safeParse(body).success) return `${status} ${JSON.stringify(body)}`;
  // What a message quotes is the sender's own text.
  return [body, ...body.errors]
    .map(({ message }) => message)
    .find((message) => DEVELOPERS_WORDS.test(message.replace(/".*"/, "")));
}

async function faultsOfRoute(route: string, operation, admin): Promise<string[]> {
  const { type, schemas } = schemasOf(operation);
  const encode = (parts) => ({
    ...parts,
    body: type === "text/calendar" ? String(parts.body) : JSON.stringify(parts.body),
  });
  const prepare = () => validRequest(server, admin, route, schemas);
  let [valid, isUsed] = [await prepare(), false];

  async function attempt(bad: { type?: string; isRaw?: boolean; change: (parts) => any }) {
    const parts = bad.change(valid.parts);
    const answer = await send(route, bad.type, valid.user, bad.isRaw ? parts : encode(parts));
    if (isUsed && OVERTAKEN.includes(answer.status)) {
      [valid, isUsed] = [await prepare(), false];
      return attempt(bad);
    }
    isUsed ||= answer.status === 200 && !route.startsWith("GET");
    return answer;
  }

  const faults = [];
  const untouched = await attempt({ type, change: (parts) => parts });
  const takesFields = schemas.query || Object.keys(schemas.body?.properties ?? {}).length > 0;
  if (untouched.status >= 500 || (takesFields && untouched.status !== 200)) {
    faults.push(`${route} needs a recipe in valid-requests.ts: ${JSON.stringify(untouched.body)}`);
  }
  for (const bad of badRequests(route, type, schemas, valid.parts)) {
    // A route without a body ignores whatever is sent, so one that has taken effect needs no more records.
    if (!schemas.body) isUsed = false;
    const fault = faultIn(await attempt(bad));
    if (fault) faults.push(`${route} ${bad.label}: ${fault}`);
  }
  return faults;
}

test("a coordinate too small for PostgreSQL to multiply counts as zero", async () => {
  const owner = await server.user({ owner: true });
  const { id } = await createListing(owner, { pickupLat: 1e-320, pickupLng: 1e-320 });
  expect((await owner.get("/listings?lat=1e-320&lng=1e-320&radius=25")).items).toMatchObject([{ id }]);
  expect((await owner.try.post("/pricing/market", { category: "trailers", lat: 1e-320, lng: 1e-320 })).status).toBe(
    200,
  );
});

test(
  "no route in the API document answers bad input with a 500 or in a developer's words",
  { timeout: 1_200_000 },
  async () => {
    const admin = await server.user({ admin: true });
    const operations = await listOperations(server);
    expect(operations.length).toBeGreaterThan(150);

    const faults = [];
    const chosen = operations.filter(([route]) => new RegExp(process.env.BAD_INPUT_ROUTES ?? "").test(route));
    // The clock goes last, since it can be sent to the end of time.
    for (const [route, operation] of chosen.sort(
      ([a], [b]) => Number(a.endsWith("/clock")) - Number(b.endsWith("/clock")),
    )) {
      if (route.endsWith("/clock")) await expectSoundBooks(server);
      faults.push(...(await faultsOfRoute(route, operation, admin).catch((error) => [`${route}: ${error.message}`])));
    }
    expect(faults).toEqual([]);
    if (!process.env.BAD_INPUT_ROUTES) expect(ODD_VALUES.filter((value) => !valuesSent.has(value))).toEqual([]);
  },
);
