import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { pino } from "pino";
import { afterAll, afterEach, beforeAll, expect } from "vitest";

import { readHeader } from "../../src/backup/archive.ts";
import { restore } from "../../src/backup/restore.ts";
import { type Marketplace, type Overrides, compose } from "../../src/compose.ts";
import { connectDatabase } from "../../src/db/open.ts";
import { readSettings } from "../../src/settings.ts";
import { createClient } from "./client.ts";
import { createDatabase } from "./postgres.ts";

export const WEB_DIR = fileURLToPath(new URL("../../../dist/web", import.meta.url));
export const hasPostgres = Boolean(process.env.TEST_POSTGRES_URL);
/** Tests run about three times as fast on PostgreSQL. CI runs the server's tests on both. */
const USUAL_DATABASE = process.env.TEST_DATABASE ?? (hasPostgres ? "postgres" : "embedded");
/** Where the clock starts: a Monday, 10:00 in Austin. */
export const START = "2027-05-03T15:00:00.000Z";
export const AUSTIN = { zip: "78704", lat: 30.2428, lng: -97.7658 };

export const makeTempFolder = () => fs.mkdtempSync(path.join(os.tmpdir(), "peer-rental-"));

export interface ServerOptions extends Overrides {
  mode?: "demo" | "serve";
  /** The default is what TEST_DATABASE names, or else PostgreSQL where it is installed. */
  database?: "embedded" | "postgres";
  /** Gives a backup of a demo for the server to start from. */
  backup?: () => Promise<string>;
  /** Sweep in the background, as the product does. Otherwise jobs run only in `setClock`, `skip` and `sweep`. */
  sweeping?: boolean;
}

/** The real server on a loopback port, with a database of its own. */
export class TestServer {
  marketplace: Marketplace;
  url = "";
  dataDir = "";
  databaseUrl?: string;
  /** What the server logged as errors. A test that expects some empties this. */
  errors: { msg: string }[] = [];
  /** What it printed for the operator. */
  terminal: string[] = [];
  stranger = this.clientFor();
  private dropDatabase?: () => Promise<void>;

  constructor(private readonly options: ServerOptions = {}) {}

  get ctx() {
    return this.marketplace.ctx;
  }

  async start() {
    this.dataDir = makeTempFolder();
    const { database = USUAL_DATABASE, environment, backup } = this.options;
    if (database === "postgres" && !environment?.DATABASE_URL) {
      ({ url: this.databaseUrl, drop: this.dropDatabase } = await createDatabase(process.env.TEST_POSTGRES_URL));
    }
    if (backup) await this.restoreFrom(await backup());
    await this.open(0);
    // A backup brings its own clock, which may be past the start.
    if (!(this.ctx.clock.heldAt > new Date(START))) await this.marketplace.travelTo?.(new Date(START));
    return this;
  }

  async restart() {
    await this.marketplace.close();
    await this.open(Number(new URL(this.url).port));
  }

  async stop() {
    await this.marketplace?.close();
    await this.dropDatabase?.();
    fs.rmSync(this.dataDir, { recursive: true, force: true });
  }

  private async restoreFrom(file: string) {
    const place = { mode: "demo", dataDir: this.dataDir, webDir: WEB_DIR } as const;
    const settings = readSettings(place, { DATABASE_URL: this.databaseUrl });
    const { db, close } = await connectDatabase(settings, pino({ level: "silent" }));
    await restore(db, settings, file, await readHeader(file)).finally(close);
  }

  private async open(port: number) {
    const { mode = "demo", environment, providers, sweeping } = this.options;
    this.marketplace = await compose(
      { mode, dataDir: this.dataDir, webDir: WEB_DIR },
      {
        log: pino({ level: "error" }, { write: (line) => this.errors.push(JSON.parse(line)) }),
        ...this.options,
        environment: { DATABASE_URL: this.databaseUrl, ...environment },
        providers: (chosen) => ({ terminal: (line) => this.terminal.push(line), ...providers?.(chosen) }),
      },
    );
    this.url = await this.marketplace.http.listen({ host: "127.0.0.1", port });
    if (sweeping) this.marketplace.sweeper.start();
  }

  clientFor(token?: string) {
    return createClient(() => this.url, token);
  }

  async user(fields: { zip?: string; displayName?: string; owner?: boolean; admin?: boolean } = {}) {
    const { token, user } = await this.stranger.post("/sandbox/users", { zip: AUSTIN.zip, ...fields });
    return { ...this.clientFor(token), id: user.id as string, user };
  }

  setClock(to: string | Date) {
    return this.stranger.post("/sandbox/clock", { to: new Date(to).toISOString() });
  }

  skip({ days = 0, hours = 0, minutes = 0 }) {
    return this.setClock(new Date(this.ctx.clock.now().getTime() + ((days * 24 + hours) * 60 + minutes) * 60_000));
  }

  sweep() {
    return this.marketplace.sweeper.sweep();
  }
}

export type TestUser = Awaited<ReturnType<TestServer["user"]>>;

/** One server for the file or the `describe` block. A test fails if the server logs an error during it. */
export function serverForSuite(options?: ServerOptions): TestServer {
  const server = new TestServer(options);
  beforeAll(async () => void (await server.start()));
  afterEach(() => expect(server.errors.splice(0)).toEqual([]));
  afterAll(() => server.stop());
  return server;
}
