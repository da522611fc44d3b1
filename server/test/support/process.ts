import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

import { createClient } from "./client.ts";

const BUILT_CLI = fileURLToPath(new URL("../../../dist/server/cli.js", import.meta.url));

interface Launch {
  cli?: string;
  environment?: Record<string, string | undefined>;
}

/** Starts the built command. Of this process's environment it gets only what it needs to run. */
export function runCommand(args: string[], { cli = BUILT_CLI, environment }: Launch = {}) {
  const child = spawn(process.execPath, [cli, ...args], {
    env: { PATH: process.env.PATH, TZ: process.env.TZ, ...environment },
  });
  const run = { child, output: "", exitCode: once(child, "close").then(([code]) => code as number | null) };
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (run.output += text));
  return run;
}

/** A server in a process of its own, once it is ready. `args` start with `demo` or `serve`. */
export async function launchServer(args: string[], launch?: Launch) {
  const run = runCommand(args.includes("--port") ? args : [...args, "--port", "0"], launch);
  const url = await new Promise<string>((resolve, reject) => {
    run.child.stdout.on("data", function watch() {
      const ready = /Ready\. Open (\S+)\/app\//.exec(run.output);
      if (!ready) return;
      run.child.stdout.off("data", watch);
      resolve(ready[1]);
    });
    void run.exitCode.then(() => reject(new Error(`The server stopped:\n${run.output}`)));
  });
  const clientFor = (token?: string) => createClient(() => url, token);
  return Object.assign(run, {
    url,
    clientFor,
    stranger: clientFor(),
    async user(fields = {}) {
      const { token, user } = await clientFor().post("/sandbox/users", { zip: "78704", ...fields });
      return { ...clientFor(token), id: user.id as string, user };
    },
    stop(signal: NodeJS.Signals = "SIGTERM") {
      run.child.kill(signal);
      return run.exitCode;
    },
  });
}
