import websocket from "@fastify/websocket";
import type { FastifyInstance } from "fastify";

import { HEARTBEAT_MS, MAX_FRAME_BYTES, MAX_SOCKETS_PER_USER, SOCKET_PATH } from "@peer-rental/core/realtime";

import type { Authenticate } from "../kernel/actor.ts";
import type { Context } from "../kernel/context.ts";
import type { BusEvent } from "./bus.ts";
import { Connection } from "./connection.ts";
import type { FrameHandler } from "./frames.ts";

export async function serveSocket(
  http: FastifyInstance,
  ctx: Context,
  authenticate: Authenticate,
  frameHandlers: FrameHandler[],
): Promise<void> {
  const connections = new Set<Connection>();
  const byUser = new Map<string, Set<Connection>>();
  const handlers = new Map(frameHandlers.map((handler) => [handler.type, handler]));

  function join(userId: string, connection: Connection) {
    const devices = byUser.get(userId) ?? new Set<Connection>();
    if (devices.size >= MAX_SOCKETS_PER_USER && ctx.settings.mode === "serve") connection.dismiss("tooFast");
    else byUser.set(userId, devices.add(connection));
  }

  function forget(connection: Connection) {
    connections.delete(connection);
    if (!connection.user) return;
    const devices = byUser.get(connection.user.id);
    devices?.delete(connection);
    if (devices?.size === 0) byUser.delete(connection.user.id);
  }

  function deliver(event: BusEvent) {
    if (event.kind === "gap") {
      connections.forEach((connection) => connection.catchUp());
    } else if (event.kind === "frame") {
      for (const id of new Set(event.userIds)) byUser.get(id)?.forEach((connection) => connection.send(event.frame));
    } else {
      for (const connection of byUser.get(event.userId) ?? []) {
        if (event.sessionIds.some((id) => id === connection.user?.sessionId)) connection.dismiss("unauthorized");
      }
    }
  }
  ctx.bus.subscribe(deliver);

  await http.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // An oversized or malformed frame is the sender's fault, and the library is already closing the socket.
    errorHandler: (err) => ctx.log.debug({ err }, "a socket broke the protocol"),
    // A close handshake would wait half a minute for each phone that has gone out of range.
    preClose: () => http.websocketServer.clients.forEach((socket) => socket.terminate()),
  });
  http.get(SOCKET_PATH, { websocket: true }, (socket) => {
    const connection = new Connection(ctx, socket, { authenticate, handlers, join });
    connections.add(connection);
    socket.on("close", () => void connection.idle.then(() => forget(connection)));
  });

  const heartbeat = setInterval(() => connections.forEach((connection) => connection.beat()), HEARTBEAT_MS).unref();
  http.addHook("onClose", async () => {
    clearInterval(heartbeat);
    await Promise.all([...connections].map((connection) => connection.idle));
  });
}
