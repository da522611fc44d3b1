import { fork } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

import { afterAll, beforeAll } from "vitest";

const beside = (name: string) => fileURLToPath(new URL(name, import.meta.url));

/** Starts the remote processor. Call it before `serverForSuite`, and pass `environment`. */
export function processorForSuite() {
  const environment = { PAYMENTS_ADAPTER: beside("adapter.js"), PROCESSOR_URL: "" };
  let child;
  beforeAll(async () => {
    child = fork(beside("processor.ts"), { execArgv: ["--import", "tsx"] });
    [environment.PROCESSOR_URL] = await once(child, "message");
  });
  afterAll(async () => {
    child.disconnect();
    await once(child, "exit");
  });
  const tell = (name: string, value: unknown) =>
    fetch(`${environment.PROCESSOR_URL}/${name}`, { method: "POST", body: JSON.stringify([value]) });
  return { environment, tell };
}
