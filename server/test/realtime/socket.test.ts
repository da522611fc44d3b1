import { describe, expect, onTestFinished, test, vi } from "vitest";

import {
  AUTH_WITHIN_MS,
  HEARTBEAT_MS,
  MAX_FRAMES_PER_MINUTE,
  MAX_FRAME_BYTES,
  MAX_SOCKETS_PER_USER,
} from "@peer-rental/core/realtime";
import { DAY_MS } from "@peer-rental/core/time";

import { inTransaction } from "../../src/kernel/context.ts";
import { createUser, openSession } from "../../src/modules/accounts/index.ts";
import { announceChange, closeSockets } from "../../src/realtime/publish.ts";
import { times } from "../support/at-once.ts";
import { dial, openSocket } from "../support/realtime.ts";
import { START, serverForSuite } from "../support/server.ts";

let now = new Date(START);
const server = serverForSuite({ mode: "serve", clock: { now: () => now } });

async function signUp() {
  const row = await createUser(server.ctx, {});
  return { id: row.id, row, token: (await openSession(server.ctx, row)).token };
}

function fakeTimers(...toFake) {
  vi.useFakeTimers({ toFake });
  onTestFinished(() => void vi.useRealTimers());
}

describe("signing in", () => {
  test.each([[{ type: "auth", token: "wrong" }], [{ type: "auth" }], [{ type: "msg", text: "Hello" }], [null]])(
    "a first frame of %j closes the socket",
    async (frame) => {
      const line = await dial(server);
      line.send(frame);
      expect(await line.closeCode).toBe(4401);
      expect(line.frames).toEqual([]);
    },
  );

  test("a socket that says nothing is closed", async () => {
    fakeTimers("setTimeout");
    const line = await dial(server);
    vi.advanceTimersByTime(AUTH_WITHIN_MS);
    expect(await line.closeCode).toBe(4401);
  });
});

test("a socket hears only its own user's events, and only of transactions that committed", async () => {
  const [one, other] = [await signUp(), await signUp()];
  const [phone, tablet, othersPhone] = await Promise.all([one, one, other].map((user) => openSocket(server, user)));

  const failing = inTransaction(server.ctx, async (ctx) => {
    announceChange(ctx, [one.id], ["claims"]);
    throw new Error("rolled back");
  });
  await expect(failing).rejects.toThrow("rolled back");
  announceChange(server.ctx, [one.id, one.id], ["bookings"]);
  announceChange(server.ctx, [one.id, other.id], ["sales"]);

  const topicsOf = async (line, count) => (await line.received("changed", count)).flatMap((frame) => frame.topics);
  expect(await topicsOf(phone, 2)).toEqual(["bookings", "sales"]);
  expect(await topicsOf(tablet, 2)).toEqual(["bookings", "sales"]);
  expect(await topicsOf(othersPhone, 1)).toEqual(["sales"]);
});

test("ending a session closes its sockets and no others", async () => {
  const user = await signUp();
  const ended = await openSocket(server, user);
  const sessions = await server.ctx.db.selectFrom("sessions").select("id").where("userId", "=", user.id).execute();
  const kept = await openSocket(server, await openSession(server.ctx, user.row));

  closeSockets(server.ctx, user.id, [sessions[0].id]);
  announceChange(server.ctx, [user.id], ["bookings"]);
  expect(await ended.closeCode).toBe(4401);
  expect(ended.ofType("changed")).toEqual([]);
  await kept.received("changed");
});

test("an expired session hears nothing more", async () => {
  const user = await signUp();
  const line = await openSocket(server, user);
  now = new Date(now.getTime() + 400 * DAY_MS);
  announceChange(server.ctx, [user.id], ["bookings"]);
  expect(await line.closeCode).toBe(4401);
  expect(line.ofType("changed")).toEqual([]);
});

test("a frame that can't be understood is answered, and the socket stays open", async () => {
  const line = await openSocket(server, await signUp());
  line.socket.send("{not json");
  line.send({ type: "wave", clientId: "a" });
  expect(await line.received("error", 2)).toMatchObject([{ code: "invalid" }, { code: "invalid", clientId: "a" }]);
});

test("a frame that is too large closes the socket", async () => {
  const line = await openSocket(server, await signUp());
  line.socket.send("x".repeat(MAX_FRAME_BYTES + 1));
  expect(await line.closeCode).toBe(1009);
});

test("too many frames close the socket", async () => {
  const line = await openSocket(server, await signUp());
  for (let sent = 0; sent < MAX_FRAMES_PER_MINUTE; sent++) line.send({ type: "wave" });
  expect(await line.closeCode).toBe(4429);
});

test("one user can hold only so many sockets", async () => {
  const user = await signUp();
  await times(MAX_SOCKETS_PER_USER, () => openSocket(server, user));
  const extra = await dial(server);
  extra.send({ type: "auth", token: user.token });
  expect(await extra.closeCode).toBe(4429);
  expect(extra.frames).toEqual([]);
});

test("heartbeats keep a live socket and drop a silent one", async () => {
  fakeTimers("setInterval", "clearInterval");
  await server.restart();
  const user = await signUp();
  const [live, silent] = [await openSocket(server, user), await openSocket(server, user, { autoPong: false })];

  vi.advanceTimersByTime(HEARTBEAT_MS);
  await live.received("heartbeat");
  // An answer to this shows that the server has read the pong that went before it.
  live.send({ type: "wave" });
  await live.received("error");
  vi.advanceTimersByTime(HEARTBEAT_MS);

  expect(await silent.closeCode).toBe(1006);
  await live.received("heartbeat", 2);
});
