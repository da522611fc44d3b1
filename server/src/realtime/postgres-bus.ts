import { setTimeout as sleep } from "node:timers/promises";

import pg from "pg";
import type { Logger } from "pino";

import { type Bus, type BusEvent, createLocalBus } from "./bus.ts";
import { createPayloadCodec } from "./notify-payloads.ts";

const CHANNEL = "peer_rental_events";
/** Committing a NOTIFY takes a database-wide lock, so events are sent in batches, outside other transactions. */
const GATHER_MS = 15;
const RECONNECT_EVERY_MS = 1000;
const TIMEOUT_MS = 10_000;

type Link = ReturnType<typeof createPayloadCodec> & { client: pg.Client };

/** Delivers each event in this process at once, and in the others through LISTEN and NOTIFY. */
export async function createPostgresBus(url: string, log: Logger): Promise<Bus> {
  const local = createLocalBus();
  const closing = new AbortController();
  const unsent: BusEvent[] = [];
  let link: Link | undefined;
  let sending: Promise<void> | undefined;
  let reconnecting: Promise<void> | undefined;

  async function connect(): Promise<Link> {
    const client = new pg.Client({
      connectionString: url,
      application_name: CHANNEL,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: TIMEOUT_MS,
    });
    const opened = { client, ...createPayloadCodec() };
    client.on("error", (err) => lose(opened, err));
    client.on("notification", ({ payload = "" }) => {
      try {
        opened.unpack(payload).forEach(local.publish);
      } catch (err) {
        log.warn({ err }, "ignored an unreadable event from another process");
      }
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      return opened;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  function lose(broken: Link, err: unknown) {
    if (link !== broken) return;
    log.warn({ err }, "lost the link to the other server processes");
    link = undefined;
    void broken.client.end();
    reconnecting = reconnect();
  }

  async function reconnect() {
    const { signal } = closing;
    while (!link && (await sleep(RECONNECT_EVERY_MS, true, { signal }).catch(() => false))) {
      link = await connect().catch(() => undefined);
    }
    // Events in both directions were lost during the outage, so every process is told to catch up.
    if (!signal.aborted) publish({ kind: "gap" });
  }

  async function sendUnsent() {
    while (unsent.length > 0) {
      await sleep(GATHER_MS);
      const [events, current] = [unsent.splice(0), link];
      await current?.client
        .query("select pg_notify($1, payload) from unnest($2::text[]) payload", [CHANNEL, current.pack(events)])
        .catch((err: unknown) => lose(current, err));
    }
    sending = undefined;
  }

  function publish(event: BusEvent) {
    local.publish(event);
    unsent.push(event);
    sending ??= sendUnsent();
  }

  async function close() {
    closing.abort();
    await Promise.all([sending, reconnecting]);
    await link?.client.end();
  }

  link = await connect();
  return { publish, subscribe: local.subscribe, close };
}
