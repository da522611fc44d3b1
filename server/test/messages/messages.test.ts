import { expect, test } from "vitest";

import { MAX_MESSAGE_LENGTH } from "@peer-rental/core/messages";

import { listUnansweredMessages } from "../../src/modules/messages/index.ts";
import { newRental } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { uploadPhoto } from "../support/media.ts";
import { dial, openSocket } from "../support/realtime.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();

async function chat() {
  const owner = await server.user({ owner: true });
  const renter = await server.user({ displayName: "Sample renter" });
  const listing = await createListing(owner);
  const { id } = await renter.post("/conversations", { listingId: listing.id });
  const [rentersLine, ownersLine] = [await openSocket(server, renter), await openSocket(server, owner)];
  const msg = (text, fields = {}) => ({
    type: "msg",
    conversationId: id,
    text,
    photoUrls: [],
    clientId: text,
    ...fields,
  });
  const history = async () =>
    (await owner.get(`/conversations/${id}/messages?limit=100`)).items.map(({ text }) => text).reverse();
  return { owner, renter, listing, id, rentersLine, ownersLine, msg, history };
}

test("a listing has one conversation for each renter, which the owner sees once something is said", async () => {
  const { owner, renter, listing, id, rentersLine, msg } = await chat();
  const again = await Promise.all([1, 2, 3].map(() => renter.post("/conversations", { listingId: listing.id })));
  expect(again.map((conversation) => conversation.id)).toEqual([id, id, id]);
  expect((await owner.try.post("/conversations", { listingId: listing.id })).status).toBe(422);
  expect((await renter.try.post("/conversations", {})).status).toBe(422);
  expect((await owner.get("/conversations")).items).toEqual([]);

  rentersLine.send(msg("Is it free?"));
  await rentersLine.received("msg");
  expect((await owner.get("/conversations")).items).toMatchObject([
    { id, title: "Utility trailer", other: { id: renter.id }, unread: 1, lastMessage: { text: "Is it free?" } },
  ]);
});

test("a booking has a conversation of its own, which either side can start", async () => {
  const { owner, renter, listing, booking } = await newRental(server);
  const about = { bookingId: booking.id };
  const [owners, renters] = await Promise.all([owner, renter].map((user) => user.post("/conversations", about)));
  expect(owners).toMatchObject({ ...about, id: renters.id, other: { id: renter.id } });
  expect((await renter.post("/conversations", { listingId: listing.id })).id).not.toBe(renters.id);
  expect((await (await server.user()).try.post("/conversations", about)).status).toBe(404);
});

test("a message reaches both sides, and sent twice it is stored once and acknowledged twice", async () => {
  const { renter, id, rentersLine, ownersLine, msg, history } = await chat();
  const otherDevice = await openSocket(server, renter);
  rentersLine.send(msg("Hello"));
  otherDevice.send(msg("Hello"));

  const [first, repeat] = await rentersLine.received("msg", 2);
  expect(first).toMatchObject({
    conversationId: id,
    senderId: renter.id,
    text: "Hello",
    photoUrls: [],
    clientId: "Hello",
  });
  expect(repeat).toEqual(first);

  ownersLine.send(msg("Hello", { text: "The same clientId from the other side" }));
  expect((await ownersLine.received("msg", 2))[0]).toEqual(first);
  expect(await history()).toEqual(["Hello", "The same clientId from the other side"]);
});

test("messages sent straight after auth, with the socket closed behind them, are stored in order", async () => {
  const { renter, ownersLine, msg, history } = await chat();
  const texts = Array.from({ length: 30 }, (_, count) => `Message ${count}`);
  const line = await dial(server);
  line.send({ type: "auth", token: renter.token });
  for (const text of texts) line.send(msg(text, { clientId: undefined }));
  line.socket.close();

  expect((await ownersLine.received("msg", 30)).map(({ text }) => text)).toEqual(texts);
  expect(await history()).toEqual(texts);
});

test("acceptance 10: a queue that is sent again after a lost connection is delivered once, in order", async () => {
  const { renter, rentersLine, ownersLine, msg, history } = await chat();
  const queue = ["Before the drop", "Offline", "Still offline"];
  rentersLine.send(msg(queue[0]));
  await ownersLine.received("msg");
  rentersLine.socket.terminate();

  const reconnected = await openSocket(server, renter);
  for (const text of queue) reconnected.send(msg(text));
  expect((await reconnected.received("msg", 3)).map(({ clientId }) => clientId)).toEqual(queue);
  expect(await history()).toEqual(queue);
});

test("a refused message is reported by its clientId and holds nothing up", async () => {
  const { rentersLine, msg, history } = await chat();
  rentersLine.send(msg("  ", { clientId: "blank" }));
  rentersLine.send(msg("x".repeat(MAX_MESSAGE_LENGTH + 1), { clientId: "long" }));
  rentersLine.send(msg("a\0b", { clientId: "nul" }));
  rentersLine.send(msg("elsewhere", { conversationId: "nonsense" }));
  rentersLine.send(msg("🚜".repeat(MAX_MESSAGE_LENGTH / 2), { clientId: "longest" }));
  await rentersLine.received("msg");

  expect(rentersLine.ofType("error").map(({ clientId, errors }) => [clientId, errors[0].path])).toEqual([
    ["blank", "text"],
    ["long", "text"],
    ["nul", "text"],
    ["elsewhere", "conversationId"],
  ]);
  expect(await history()).toHaveLength(1);
});

test("a conversation and its photos are closed to everyone else, support staff included", async () => {
  const { owner, renter, id, rentersLine, msg, history } = await chat();
  const outsider = await server.user({ admin: true });
  const outsidersLine = await openSocket(server, outsider);
  const url = await uploadPhoto(renter);
  rentersLine.send(msg("", { clientId: "photo", photoUrls: [url] }));
  const [sent] = await rentersLine.received("msg");

  expect((await owner.try.get(url)).status).toBe(200);
  for (const path of [url, `/conversations/${id}`, `/conversations/${id}/messages`]) {
    expect((await outsider.try.get(path)).status, path).toBe(404);
  }
  expect((await outsider.try.post(`/conversations/${id}/read`, { upTo: sent.id })).status).toBe(404);

  outsidersLine.send(msg("Let me in"));
  expect(await outsidersLine.received("error")).toMatchObject([{ code: "not_found" }]);
  expect(outsidersLine.ofType("msg")).toEqual([]);

  rentersLine.send(msg("Not my photo", { photoUrls: [await uploadPhoto(outsider)] }));
  expect(await rentersLine.received("error")).toMatchObject([{ errors: [{ path: "photoUrls" }] }]);
  expect(await history()).toEqual([""]);
});

test("unread counts follow the read mark, which only moves forward", async () => {
  const { owner, renter, id, rentersLine, msg } = await chat();
  for (const text of ["One", "Two", "Three"]) rentersLine.send(msg(text));
  const [one, two] = await rentersLine.received("msg", 3);
  expect((await owner.get("/me/badges")).tabs).toEqual({ Messages: 3 });
  expect((await renter.get("/me/badges")).tabs).toEqual({});

  await owner.post(`/conversations/${id}/read`, { upTo: two.id });
  await owner.post(`/conversations/${id}/read`, { upTo: one.id });
  expect((await owner.get("/me/badges")).tabs).toEqual({ Messages: 1 });
  expect(await renter.get(`/conversations/${id}`)).toMatchObject({ unread: 0, readByOtherUpTo: two.id });
});

test("history and the list page back in time", async () => {
  const { owner, renter, id, rentersLine, msg } = await chat();
  const newer = await renter.post("/conversations", { listingId: (await createListing(owner)).id });
  for (const text of ["One", "Two", "Three"]) rentersLine.send(msg(text));
  await rentersLine.received("msg", 3);

  async function pages(path, field) {
    const first = await renter.get(path);
    const second = await renter.get(`${path}&cursor=${first.nextCursor}`);
    expect(second.nextCursor).toBeNull();
    return [first, second].map(({ items }) => items.map((item) => item[field]));
  }
  expect(await pages(`/conversations/${id}/messages?limit=2`, "text")).toEqual([["Three", "Two"], ["One"]]);
  expect(await pages("/conversations?limit=1", "id")).toEqual([[id], [newer.id]]);
});

test("messages left unread for a quarter of an hour give one notice", async () => {
  const { owner, renter, id, rentersLine, ownersLine, msg } = await chat();
  for (const text of ["One", "Two"]) rentersLine.send(msg(text));
  await rentersLine.received("msg", 2);
  ownersLine.send(msg("Read in time"));
  await renter.post(`/conversations/${id}/read`, { upTo: (await rentersLine.received("msg", 3))[2].id });
  await server.skip({ hours: 2 });

  expect((await owner.get("/notices")).items).toMatchObject([
    { body: "You have 2 unread messages about Utility trailer.", link: `/messages/conversation/${id}` },
  ]);
  expect((await renter.get("/notices")).items).toEqual([]);
});

test("a question is unanswered until the owner writes back", async () => {
  const { owner, id, rentersLine, ownersLine, msg } = await chat();
  rentersLine.send(msg("Does it have a ramp?"));
  await ownersLine.received("msg");
  expect(await listUnansweredMessages(server.ctx, owner.id)).toMatchObject([{ id, text: "Does it have a ramp?" }]);
  ownersLine.send(msg("Yes"));
  await ownersLine.received("msg", 2);
  expect(await listUnansweredMessages(server.ctx, owner.id)).toEqual([]);
});

test("deleting an account erases what it wrote, and nobody can write to it", async () => {
  const { renter, rentersLine, ownersLine, msg, history } = await chat();
  rentersLine.send(msg("My number is 555 0100"));
  await ownersLine.received("msg");
  await renter.delete("/me");

  ownersLine.send(msg("Still there?"));
  expect(await ownersLine.received("error")).toMatchObject([{ message: "This person has closed their account." }]);
  expect(await history()).toEqual([""]);
});
