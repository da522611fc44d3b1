import sharp from "sharp";
import { expect, test } from "vitest";

import { MAX_PHOTO_MEGABYTES } from "@peer-rental/core/media";

import { takingFairTurns } from "../../src/kernel/turns.ts";
import { attachPhotos } from "../../src/modules/media/index.ts";
import { times } from "../support/at-once.ts";
import { drawPhoto, photoForm, uploadPhoto } from "../support/media.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();
const statusesFor = (url, ...clients) => Promise.all(clients.map(async (client) => (await client.try.get(url)).status));

test("a photo is stored upright and resized, without its location, and has a thumbnail", async () => {
  const user = await server.user();
  const sideways = await drawPhoto({ width: 3200, height: 2400 })
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "30/1 14/1 34/1" } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const { url } = await user.post("/media", photoForm(sideways));

  const stored = await sharp(await user.get(url)).metadata();
  expect(stored).toMatchObject({ format: "jpeg", width: 1200, height: 1600 });
  expect(stored.exif).toBeUndefined();
  expect(await sharp(await user.get(`${url}?size=thumbnail`)).metadata()).toMatchObject({ width: 480, height: 640 });
});

test("what is not a photo is refused at its field", async () => {
  const user = await server.user();
  const whole = await drawPhoto().toBuffer();
  const bodies = [
    photoForm(Buffer.from("plain text")),
    photoForm(Buffer.alloc(0)),
    photoForm(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')),
    photoForm(Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic", "latin1")),
    photoForm(whole.subarray(0, whole.length - 200)),
    new FormData(),
    { file: "photo.jpg" },
    undefined,
  ];
  for (const [position, sent] of bodies.entries()) {
    const { status, body } = await user.try.post("/media", sent);
    expect([position, status, body.errors[0].path]).toEqual([position, 422, "file"]);
  }
});

test("too many bytes or pixels is a 413", async () => {
  const user = await server.user();
  const heavy = await user.try.post("/media", photoForm(Buffer.alloc(MAX_PHOTO_MEGABYTES * 1024 * 1024 + 1)));
  expect([heavy.status, heavy.body.message]).toEqual([413, "Send one photo of at most 15 MB."]);

  // Only the header is read, so it is enough for the header to claim the size.
  const vast = await drawPhoto().toBuffer();
  const frame = vast.indexOf(Buffer.from([0xff, 0xc0]));
  vast.writeUInt16BE(9000, frame + 5);
  vast.writeUInt16BE(9000, frame + 7);
  const { status, body } = await user.try.post("/media", photoForm(vast));
  expect([status, body.message]).toEqual([413, "A photo can be at most 64 megapixels."]);

  const progressive = await drawPhoto({ width: 4001, height: 4000 }).jpeg({ progressive: true }).toBuffer();
  expect((await user.try.post("/media", photoForm(progressive))).status).toBe(413);
});

test.each([
  [1_000_000, 1],
  [1, 16_385],
])("a picture of %i by %i pixels is refused for its side", async (width, height) => {
  const strip = await drawPhoto({ width, height }).png().toBuffer();
  const { status, body } = await (await server.user()).try.post("/media", photoForm(strip));
  expect([status, body.message]).toEqual([413, "A photo can be at most 16,384 pixels on each side."]);
});

test("the quota holds against parallel uploads, lifts the next day, and spares other accounts", async () => {
  const [user, other] = [await server.user(), await server.user()];
  const photo = await drawPhoto().toBuffer();
  const upload = async (by) => (await by.try.post("/media", photoForm(photo))).status;
  const pretend = (bytes) =>
    server.ctx.db.updateTable("photos").set({ bytes }).where("uploaderId", "=", user.id).execute();
  await upload(user);
  await pretend(200 * 2 ** 20 - 1);
  expect((await times(6, () => upload(user))).sort()).toEqual([200, 429, 429, 429, 429, 429]);
  expect(await upload(other)).toBe(200);

  await server.skip({ days: 1 });
  expect(await upload(user)).toBe(200);
  await pretend(2000 * 2 ** 20);
  expect(await upload(user)).toBe(413);
});

test("a caller with many pieces of work doesn't keep another waiting behind them all", async () => {
  const [inTurn, order] = [takingFairTurns(), []];
  const queue = (caller) => inTurn(caller, async () => order.push(caller));
  await Promise.all([..."aaaab"].map(queue));
  expect(order.join("")).toBe("abaaa");
});

test("a photo opens only for its audience, which only its uploader can widen", async () => {
  const [uploader, friend, other] = [await server.user(), await server.user(), await server.user()];
  const everyone = [uploader, friend, other, await server.user({ admin: true }), server.stranger];
  const url = await uploadPhoto(uploader);
  const attach = (by, fields) =>
    attachPhotos(server.ctx, { uploaderId: by.id, urls: [url], path: "photos", ...fields });
  expect(await statusesFor(url, ...everyone)).toEqual([200, 404, 404, 404, 401]);

  await attach(uploader, { audience: [friend.id] });
  await expect(attach(friend, { audience: "public" })).rejects.toMatchObject({ status: 422 });
  await attach(friend, { audience: "public", kept: [url] });
  expect(await statusesFor(`${url}?size=thumbnail`, ...everyone)).toEqual([200, 200, 404, 404, 401]);

  await attach(uploader, { audience: [], staff: true });
  expect(await statusesFor(url, ...everyone)).toEqual([200, 200, 404, 200, 401]);

  await attach(uploader, { audience: "public" });
  expect(await statusesFor(url, ...everyone)).toEqual([200, 200, 200, 200, 200]);
});
