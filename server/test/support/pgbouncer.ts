import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { findProgram, freePort, unprivilegedAccount } from "./programs.ts";

const program = findProgram(["pgbouncer"], ["/usr/sbin"]);
export const hasPgBouncer = Boolean(program);

/** Starts PgBouncer on loopback, in session mode and otherwise with its defaults, in front of one database. */
export async function startPgBouncer(databaseUrl: string) {
  const { hostname, port, username, password, pathname } = new URL(databaseUrl);
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "peer-rental-bouncer-"));
  fs.chmodSync(folder, 0o755);
  const listenPort = await freePort();
  const login = `user=${username}${password && ` password=${decodeURIComponent(password)}`}`;
  const settings = [
    "[databases]",
    `${pathname.slice(1)} = host=${hostname} port=${port || 5432} ${login}`,
    "[pgbouncer]",
    "pool_mode = session",
    "auth_type = any",
    "listen_addr = 127.0.0.1",
    `listen_port = ${listenPort}`,
    "unix_socket_dir =",
  ];
  fs.writeFileSync(path.join(folder, "pgbouncer.ini"), `${settings.join("\n")}\n`);

  const child = spawn(program, ["pgbouncer.ini"], { cwd: folder, ...unprivilegedAccount() });
  const exited = once(child, "close");
  let log = "";
  await new Promise((resolve, reject) => {
    child.stderr.on("data", (text) => (log += text).includes("process up") && resolve(undefined));
    void exited.then(() => reject(new Error(`PgBouncer stopped:\n${log}`)));
  });

  return {
    url: `postgres://${username}@127.0.0.1:${listenPort}${pathname}`,
    async stop() {
      child.kill("SIGKILL");
      await exited;
      fs.rmSync(folder, { recursive: true });
    },
  };
}
