import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import pg from "pg";

import { findProgram, freePort, unprivilegedAccount } from "./programs.ts";

const DEBIAN_ROOT = "/usr/lib/postgresql";

/** Starts a throwaway PostgreSQL on loopback, or gives undefined where none is installed. */
export async function startPostgres(settings: Record<string, string> = {}) {
  const debianFolders = fs.existsSync(DEBIAN_ROOT)
    ? fs.readdirSync(DEBIAN_ROOT).map((version) => path.join(DEBIAN_ROOT, version, "bin"))
    : [];
  const initdb = findProgram(["initdb"], debianFolders);
  if (!initdb) return undefined;

  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "peer-rental-pg-"));
  const account = unprivilegedAccount();
  if (account) fs.chownSync(folder, account.uid, account.gid);
  async function call(program: string, ...args: string[]) {
    const options = { cwd: folder, stdio: "ignore", ...account } as const;
    const [code] = await once(
      spawn(path.join(path.dirname(initdb), program), ["-D", folder, ...args], options),
      "exit",
    );
    if (code !== 0) throw new Error(`${program} ${args.join(" ")} failed.`);
  }

  const port = await freePort();
  await call("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--locale=C.UTF-8", "--no-sync");
  const all = { port, listen_addresses: "127.0.0.1", unix_socket_directories: "", max_connections: 300, ...settings };
  fs.appendFileSync(
    path.join(folder, "postgresql.conf"),
    Object.entries(all)
      .map(([name, value]) => `${name} = '${value}'\n`)
      .join(""),
  );
  const control = (...args: string[]) => call("pg_ctl", "--wait", "--log", path.join(folder, "log"), ...args);
  await control("start");

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** Stops it without a checkpoint, as a crash would, and starts it again. */
    crashAndRestart: () => control("restart", "--mode=immediate"),
    async stop() {
      await control("stop", "--mode=immediate");
      fs.rmSync(folder, { recursive: true });
    },
  };
}

/** Makes an empty database on the server at `serverUrl`. */
export async function createDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  async function execute(statement: string) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  await execute(`create database ${name}`);
  return { url: new URL(`/${name}`, serverUrl).href, drop: () => execute(`drop database ${name} with (force)`) };
}
