import { once } from "node:events";
import net from "node:net";

import { afterAll, beforeAll } from "vitest";

import { createDatabase } from "./postgres.ts";

/**
 * A database of its own behind a loopback proxy, for a test to break. Call it before `serverForSuite`, and give that
 * its `environment`.
 */
export function databaseLineForSuite() {
  const environment = { DATABASE_URL: "" };
  const sockets = new Set<net.Socket>();
  let database: Awaited<ReturnType<typeof createDatabase>>;
  let isCut = false;
  let isFrozen = false;
  let answersLeft = Infinity;

  const proxy = net.createServer({ noDelay: true }, (server) => {
    if (isCut) return void server.resetAndDestroy();
    const { hostname, port } = new URL(database.url);
    const postgres = net.connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    for (const socket of [server, postgres]) {
      sockets.add(socket);
      socket.on("error", () => undefined).on("close", () => sockets.delete(socket));
    }
    let isBus = false;
    server.once("data", (greeting) => (isBus = greeting.includes("peer_rental_events")));
    server.on("close", () => postgres.destroy()).pipe(postgres);
    postgres.on("close", () => server.end());
    postgres.on("data", (answer) => {
      if (isFrozen && !isBus) return;
      if (isBus || answersLeft-- !== 0) server.write(answer);
      else server.destroy();
    });
  });

  beforeAll(async () => {
    database = await createDatabase(process.env.TEST_POSTGRES_URL);
    await once(proxy.listen(0, "127.0.0.1"), "listening");
    environment.DATABASE_URL = Object.assign(new URL(database.url), { host: `127.0.0.1:${proxy.address().port}` }).href;
  });
  afterAll(async () => {
    proxy.close();
    await database.drop();
  });

  return {
    environment,
    cut() {
      isCut = true;
      for (const socket of sockets) socket.destroy();
    },
    /** Connections stay open, and no answer comes. */
    freeze: () => void (isFrozen = true),
    /** After `count` more answers, PostgreSQL does what it is asked, and the connection drops before it can say so. */
    loseAnswerAfter: (count: number) => void (answersLeft = count),
    hasLostAnswer: () => answersLeft < 0,
    mend() {
      isCut = isFrozen = false;
      answersLeft = Infinity;
    },
  };
}
