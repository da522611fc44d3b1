import type { WebSocket } from "@fastify/websocket";
import { z } from "zod";

import { ApiError, invalid } from "@peer-rental/core/api";
import { AUTH_WITHIN_MS, CLOSE_CODES, MAX_FRAMES_PER_MINUTE, type ServerFrame } from "@peer-rental/core/realtime";

import { logUnlessOutage } from "../db/errors.ts";
import type { Actor, Authenticate } from "../kernel/actor.ts";
import type { Context } from "../kernel/context.ts";
import type { FrameHandler } from "./frames.ts";

/** A device this far behind is cut off. It catches up when it connects again. */
const MAX_UNSENT_BYTES = 1024 * 1024;
const RATE_WINDOW_MS = 60_000;

const authFrameSchema = z.object({ type: z.literal("auth"), token: z.string() });
const anyFrameSchema = z.looseObject({ type: z.string(), clientId: z.string().optional().catch(undefined) });

function parseFrame(text: string) {
  try {
    return anyFrameSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

interface Switchboard {
  authenticate: Authenticate;
  handlers: ReadonlyMap<string, FrameHandler>;
  /** Starts to pass this user's events to the connection. */
  join(userId: string, connection: Connection): void;
}

/** One socket. Its frames are handled one at a time, in the order in which they came. */
export class Connection {
  user?: Actor;
  /** Resolves when every frame received so far has been handled. */
  idle: Promise<void> = Promise.resolve();
  private token = "";
  private isReady = false;
  private isDismissed = false;
  private isAwaitingPong = false;
  private backlog = 0;
  private allowance = { left: 0, until: 0 };
  private readonly authDeadline = setTimeout(() => this.dismiss("unauthorized"), AUTH_WITHIN_MS);

  constructor(
    private readonly ctx: Context,
    private readonly socket: WebSocket,
    private readonly switchboard: Switchboard,
  ) {
    socket.on("message", (bytes: Buffer) => {
      if (this.isTooFast()) this.dismiss("tooFast");
      else this.inTurn(() => this.receive(bytes.toString()));
    });
    socket.on("pong", () => (this.isAwaitingPong = false));
    socket.on("close", () => clearTimeout(this.authDeadline));
  }

  send(frame: ServerFrame): void {
    if (!this.isReady || !this.checkExpiry()) return;
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(frame));
  }

  beat(): void {
    if (this.isAwaitingPong) return this.socket.terminate();
    this.isAwaitingPong = true;
    this.socket.ping();
    this.send({ type: "heartbeat" });
  }

  /** Call this when events may have been missed. It checks that the session is still live, and has the app refetch. */
  catchUp(): void {
    if (this.user) this.inTurn(() => this.confirmSession());
  }

  /** Closes the socket, and drops the frames that are still waiting. */
  dismiss(reason: keyof typeof CLOSE_CODES): void {
    this.isDismissed = true;
    this.socket.close(CLOSE_CODES[reason], reason);
  }

  private checkExpiry(): boolean {
    const expiresAt = this.user?.expiresAt;
    if (expiresAt && expiresAt <= this.ctx.clock.now()) this.dismiss("unauthorized");
    return !this.isDismissed;
  }

  private isTooFast(): boolean {
    if (this.ctx.settings.mode === "demo") return false;
    const now = this.ctx.clock.now().getTime();
    if (now >= this.allowance.until) this.allowance = { left: MAX_FRAMES_PER_MINUTE, until: now + RATE_WINDOW_MS };
    return this.allowance.left-- <= 0;
  }

  /** The socket is paused while frames are queued, so that backpressure keeps a fast sender from filling our memory. */
  private inTurn(work: () => Promise<void>): void {
    if (this.isDismissed) return;
    if (this.backlog++ === 0) this.socket.pause();
    this.idle = this.idle
      .then(() => (this.checkExpiry() ? work() : undefined))
      .catch((err: unknown) => {
        // Going on to later frames would store them out of order. The app sends them again instead.
        logUnlessOutage(this.ctx.log, err, "a socket frame failed");
        this.dismiss("serverFault");
      })
      .finally(() => {
        if (--this.backlog === 0) this.socket.resume();
      });
  }

  private async receive(text: string): Promise<void> {
    const frame = parseFrame(text);
    if (!this.user) return this.signIn(frame);
    try {
      const handler = frame && this.switchboard.handlers.get(frame.type);
      if (!handler) throw invalid("type", "Send a JSON object with a type that the server knows.");
      const answer = await handler.handle(this.ctx, this.user, frame);
      if (answer) this.send(answer);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      this.send({ type: "error", clientId: frame?.clientId, ...error.body });
    }
  }

  private async signIn(frame: unknown): Promise<void> {
    clearTimeout(this.authDeadline);
    const auth = authFrameSchema.safeParse(frame);
    if (!auth.success) return this.dismiss("unauthorized");
    this.token = auth.data.token;
    this.user = await this.switchboard.authenticate(this.token);
    if (!this.user) return this.dismiss("unauthorized");

    this.switchboard.join(this.user.id, this);
    // The session may have ended between the lookup and the join, before this socket could hear of it.
    await this.confirmSession();
  }

  private async confirmSession(): Promise<void> {
    if (!(await this.switchboard.authenticate(this.token))) return this.dismiss("unauthorized");
    this.isReady = true;
    this.send({ type: "ready" });
  }
}
