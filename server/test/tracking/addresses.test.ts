import { beforeEach, expect, test } from "vitest";

import { createListing } from "../support/listings.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();
const AT = "2027-05-03T14:50:00.000Z";
const SECONDS = Date.parse(AT) / 1000;
const FORM = { "content-type": "application/x-www-form-urlencoded" };

let [owner, address, id] = [undefined, "", 860_000];
const pathOf = ({ url }) => new URL(url).pathname;
const shown = async () => (await owner.get("/tracking")).items[0];

beforeEach(async () => {
  owner = await server.user({ owner: true });
  await createListing(owner, { trackerId: String(++id) });
  address = pathOf(await owner.get("/me/tracker-address"));
});

const forwarded = (position = {}) => ({
  position: {
    ...{ id: 0, deviceId: 7, protocol: "gt06", valid: true, attributes: { ignition: true }, address: null },
    ...{ latitude: 30.3, longitude: -97.7, speed: 10, fixTime: "2027-05-03T09:50:00.000-05:00", ...position },
  },
  device: { id: 7, name: "Trailer", uniqueId: String(id), status: "online" },
});
const fields = (time) => `id=${id}&lat=30.3&lon=-97.7&speed=10&timestamp=${time}&batt=80`;

test.each([
  ["Traccar's forwarded JSON", (device) => device.post(address, forwarded())],
  ["an OsmAnd query", (device) => device.get(`${address}?${fields(SECONDS)}`)],
  ["a posted query in milliseconds", (device) => device.post(`${address}?${fields(SECONDS * 1000)}`)],
  ["an ISO time with a bare plus sign", (device) => device.get(`${address}?${fields("2027-05-03T16:50:00+02:00")}`)],
  ["a form", (device) => device.post(address, fields("2027-05-03+14:50:00"), FORM)],
  [
    "the other names of OsmAnd's fields",
    (device) => device.get(`${address}?deviceid=${id}&location=30.3,-97.7&speed=10&timestamp=${SECONDS}&valid=1`),
  ],
  [
    "Traccar Client's JSON, in metres a second",
    (device) =>
      device.post(address, {
        device_id: id,
        location: { timestamp: AT, coords: { latitude: 30.3, longitude: -97.7, speed: 5.1444 } },
      }),
  ],
])("%s moves the item, and ten knots is 11.5 mph", async (_name, send) => {
  expect(await send(server.stranger)).toEqual({ stored: 1 });
  expect(await shown()).toMatchObject({ lat: 30.3, lng: -97.7, at: AT, speedMph: expect.closeTo(11.51, 2) });
});

test("a report with no usable position is accepted, so that the device moves on, and changes nothing", async () => {
  const queries = [
    "batt=80",
    "lat=0&lon=0",
    "lat=&lon=",
    "lat=30&lon=-97&valid=false",
    "lat=30&lon=-97&timestamp=soon",
  ];
  for (const query of queries) expect(await server.stranger.get(`${address}?id=${id}&${query}`)).toEqual({ stored: 0 });
  expect(await server.stranger.post(address, forwarded({ valid: false }))).toEqual({ stored: 0 });
  expect((await shown()).at).toBeNull();
  expect((await server.stranger.try.get(`${address}?lat=30&lon=-97`)).status).toBe(422);
});

test("an address moves only its owner's items, and stops working once replaced", async () => {
  const others = pathOf(await (await server.user({ owner: true })).get("/me/tracker-address"));
  expect(await server.stranger.post(others, forwarded())).toEqual({ stored: 0 });

  expect(pathOf(await owner.get("/me/tracker-address"))).toBe(address);
  const fresh = pathOf(await owner.post("/me/tracker-address/replace"));
  expect((await server.stranger.try.post(address, forwarded())).status).toBe(404);
  expect(await server.stranger.post(fresh, forwarded())).toEqual({ stored: 1 });
});
