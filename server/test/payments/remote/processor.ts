// A processor in a process of its own: the local provider behind HTTP, with its own database and clock.
import { randomUUID } from "node:crypto";
import http from "node:http";
import { json } from "node:stream/consumers";

import { createLocalProvider } from "../../../src/providers/payments/index.ts";
import { START, TestServer } from "../../support/server.ts";

const books = await new TestServer().start();
let now = new Date(START);
const provider = createLocalProvider({ db: books.ctx.db, clock: { now: () => now }, newId: randomUUID });

const MONEY_CALLS = ["hold", "capture", "release", "refund", "payout"];
const seen = new Set();
let cutting: "before" | "after" | null = null;
const controls = {
  passDays: (days) => void (now = new Date(now.getTime() + days * 86_400_000)),
  /** From now on, the first call under each key loses its connection, before or after it takes effect. */
  cut: (when) => void (cutting = when),
  openEntryPage: () => ({ url: `http://127.0.0.1:${server.address().port}/enter`, token: "card_ok" }),
};

const server = http.createServer(async (request, response) => {
  if (request.method === "GET") return void response.end("A sample page for entering a card.");
  const [name, parameters] = [request.url.slice(1), (await json(request)) as any[]];
  const isFirst = MONEY_CALLS.includes(name) && !seen.has(parameters[0].key) && seen.add(parameters[0].key);
  if (isFirst && cutting === "before") return void response.destroy();
  try {
    const answer = await (controls[name] ?? provider[name])(...parameters);
    if (isFirst && cutting === "after") response.destroy();
    else response.end(JSON.stringify(answer ?? null));
  } catch (error) {
    response.writeHead(400).end(error.message);
  }
});
server.listen(0, "127.0.0.1", () => process.send(`http://127.0.0.1:${server.address().port}`));
process.on("disconnect", () => void books.stop().then(() => process.exit()));
