// Creating a PostgreSQL cluster takes PGlite over 700 MB, so it is done here once, and a first start only copies it.
import fs from "node:fs";
import path from "node:path";

import { PGlite } from "@electric-sql/pglite";

import { ROOT } from "./steps.js";

const output = path.join(ROOT, "dist/database");
const cluster = path.join(output, "cluster");
fs.rmSync(output, { recursive: true, force: true });
fs.mkdirSync(cluster, { recursive: true });
await (await PGlite.create(cluster)).close();

const names = fs.readdirSync(cluster, { recursive: true, encoding: "utf8" });
const folders = names.filter((name) => fs.statSync(path.join(cluster, name)).isDirectory());
// PGlite lets everyone write to the files.
for (const name of names) fs.chmodSync(path.join(cluster, name), folders.includes(name) ? 0o755 : 0o644);
// PostgreSQL needs its empty folders, and npm packs only files.
fs.writeFileSync(path.join(output, "folders.json"), JSON.stringify(folders.map((name) => name.split(path.sep))));
