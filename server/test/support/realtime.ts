import { once } from "node:events";

import { expect, onTestFinished } from "vitest";
import { WebSocket } from "ws";

/** A bare socket, closed when the test ends. `frames` holds all that it has received. */
export async function dial(server: { url: string }, options = {}) {
  const socket = new WebSocket(`${server.url.replace("http", "ws")}/socket`, options);
  const frames: any[] = [];
  socket.on("message", (data) => frames.push(JSON.parse(String(data))));
  const closeCode = new Promise<number>((resolve) => socket.on("close", resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, "open");

  const ofType = (type: string) => frames.filter((frame) => frame.type === type);
  return {
    socket,
    frames,
    closeCode,
    ofType,
    send: (frame: unknown) => socket.send(JSON.stringify(frame)),
    /** Waits until `count` frames of this type have come in all, and gives them. */
    async received(type: string, count = 1) {
      await expect.poll(() => ofType(type).length, { timeout: 30_000, interval: 10 }).toBeGreaterThanOrEqual(count);
      return ofType(type);
    },
  };
}

/** A socket that is signed in as `user` and ready. */
export async function openSocket(server: { url: string }, user: { token?: string }, options = {}) {
  const line = await dial(server, options);
  line.send({ type: "auth", token: user.token });
  await line.received("ready");
  return line;
}
