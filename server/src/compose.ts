import type { FastifyInstance } from "fastify";
import type { PostgresPool } from "kysely";
import { type Logger, pino } from "pino";
import { v7 as uuidv7 } from "uuid";

import { queryBuilderOver } from "./db/database.ts";
import { connectDatabase, openDatabase } from "./db/open.ts";
import type { Db } from "./db/schema.ts";
import { embeddedUpkeep } from "./db/upkeep.ts";
import { createHttp } from "./http/create-http.ts";
import type { Endpoint } from "./http/endpoint.ts";
import { forgetOldRequestKeys } from "./http/idempotency.ts";
import { Sweeper } from "./jobs/sweeper.ts";
import { type Clock, HoldableClock } from "./kernel/clock.ts";
import type { Context } from "./kernel/context.ts";
import { groupListeners } from "./kernel/hooks.ts";
import { withoutPersonalData } from "./kernel/log.ts";
import { createAuthenticator } from "./modules/accounts/index.ts";
import { MODULES } from "./modules/index.ts";
import { type TravelTo, openTimeTravel, sandboxEndpoints } from "./modules/sandbox/index.ts";
import { refreshSearchIndex } from "./modules/search/index.ts";
import { createFeedFetcher } from "./providers/feeds/index.ts";
import type { Providers } from "./providers/index.ts";
import { createSmtpMailer } from "./providers/mail/index.ts";
import { createAssistantModel } from "./providers/model/index.ts";
import { createLocalProvider, openAdapter } from "./providers/payments/index.ts";
import { createSmsGateway } from "./providers/sms/index.ts";
import { createLocalBus } from "./realtime/bus.ts";
import { createPostgresBus } from "./realtime/postgres-bus.ts";
import { type Settings, readSettings } from "./settings.ts";

export interface Marketplace {
  ctx: Context;
  http: FastifyInstance;
  endpoints: Endpoint[];
  sweeper: Sweeper;
  /** Only the demo can move its clock. */
  travelTo?: TravelTo;
  close(): Promise<void>;
}

/** Parts that a test may replace. */
export interface Overrides {
  environment?: Record<string, string | undefined>;
  pool?: (opened: PostgresPool) => PostgresPool;
  clock?: Clock;
  newId?: () => string;
  log?: Logger;
  providers?: (chosen: Providers) => Partial<Providers>;
}

type Place = Pick<Settings, "mode" | "dataDir" | "webDir">;

const systemClock: Clock = { now: () => new Date() };

/** The one place that chooses the database, the clock and the providers. It neither listens nor starts the sweep. */
export async function compose(place: Place, overrides: Overrides = {}): Promise<Marketplace> {
  const { settings, log } = readEnvironment(place, overrides);
  const database = await openDatabase(settings, log);
  const db = overrides.pool ? queryBuilderOver(overrides.pool(database.pool)) : database.db;

  const clock = new HoldableClock(overrides.clock ?? systemClock);
  const newId = overrides.newId ?? (() => uuidv7());
  const adapter = await openAdapter(database.db, settings, overrides.environment ?? process.env).catch(
    async (error: unknown) => {
      await database.close();
      throw error;
    },
  );
  const providers = chooseProviders(settings, adapter ?? createLocalProvider({ db, clock, newId }));
  const ctx: Context = {
    db,
    clock,
    newId,
    log,
    settings,
    providers: { ...providers, ...overrides.providers?.(providers) },
    bus: settings.DATABASE_URL ? await createPostgresBus(settings.DATABASE_URL, log) : createLocalBus(),
    listeners: groupListeners(MODULES.flatMap((module) => module.listeners ?? [])),
  };

  const sweeper = new Sweeper(ctx, [
    embeddedUpkeep,
    forgetOldRequestKeys,
    ...MODULES.flatMap((module) => module.jobs ?? []),
  ]);
  const travelTo = settings.mode === "demo" ? await openTimeTravel(ctx, clock, sweeper) : undefined;
  await sweeper.enrolChores();
  await refreshSearchIndex(ctx);

  const endpoints = [
    ...MODULES.flatMap((module) => module.endpoints ?? []),
    ...(travelTo ? [...sandboxEndpoints(travelTo), ...MODULES.flatMap((module) => module.sandboxEndpoints ?? [])] : []),
  ];
  const http = await createHttp(ctx, {
    endpoints,
    frames: MODULES.flatMap((module) => module.frames ?? []),
    authenticate: createAuthenticator(ctx),
  });
  http.server.on("listening", () => (settings.listeningAt = http.listeningOrigin));

  async function close() {
    await http.close();
    await sweeper.stop();
    await ctx.bus.close();
    await database.close();
  }
  return { ctx, http, endpoints, sweeper, travelTo, close };
}

/** For commands that need only the database, and need it as it is. */
export async function withDatabase<T>(place: Place, work: (db: Db, settings: Settings) => Promise<T>): Promise<T> {
  const { settings, log } = readEnvironment(place, {});
  const { db, close } = await connectDatabase(settings, log);
  return work(db, settings).finally(close);
}

function readEnvironment(place: Place, overrides: Overrides) {
  const settings = readSettings(place, overrides.environment ?? process.env);
  const log = overrides.log ?? pino({ level: settings.LOG_LEVEL ?? (settings.mode === "demo" ? "warn" : "info") });
  return { settings, log: withoutPersonalData(log) };
}

function chooseProviders(settings: Settings, payments: Providers["payments"]): Providers {
  return {
    payments,
    feeds: createFeedFetcher(),
    mail: settings.SMTP_URL ? createSmtpMailer(settings.SMTP_URL, settings) : null,
    sms: settings.SMS_GATEWAY_URL ? createSmsGateway(settings.SMS_GATEWAY_URL) : null,
    model: createAssistantModel(settings),
    terminal: (line) => console.log(line),
  };
}

/** For the command that checks an adapter, which needs no database. */
export const currentEnvironment = (): Record<string, string | undefined> => process.env;
