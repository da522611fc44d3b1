import { execFileSync } from "node:child_process";
import fs from "node:fs";
import net from "node:net";
import path from "node:path";

/** Finds a program that some suites need. Without it they skip, unless every suite is required. */
export function findProgram(names: string[], extraFolders: string[] = []): string | undefined {
  const folders = [...extraFolders, ...(process.env.PATH ?? "").split(path.delimiter)];
  const found = folders.flatMap((folder) => names.map((name) => path.resolve(folder, name))).find(fs.existsSync);
  if (!found && process.env.REQUIRE_ALL_SUITES) throw new Error(`${names[0]} is not installed, and no suite may skip.`);
  return found;
}

/** PostgreSQL and PgBouncer refuse to run as root, so root runs them as nobody. */
export function unprivilegedAccount() {
  const idOf = (flag: string) => Number(execFileSync("id", [flag, "nobody"]));
  return process.getuid?.() === 0 ? { uid: idOf("-u"), gid: idOf("-g") } : undefined;
}

export async function freePort(): Promise<number> {
  const probe = net.createServer();
  await new Promise((resolve) => probe.listen(0, "127.0.0.1", resolve));
  const { port } = probe.address();
  await new Promise((resolve) => probe.close(resolve));
  return port;
}
