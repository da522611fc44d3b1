import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import zlib from "node:zlib";

import { build } from "esbuild";

import { cutIcons } from "./cut-icons.js";
import { exportApp } from "./set-up.js";
import { ROOT } from "./steps.js";

const OUTPUT = path.join(ROOT, "dist/web");
const ICONS_IN_USE = path.join(ROOT, "app/icons-in-use");

await cutIcons(ICONS_IN_USE);
// With no address, the web app talks to whichever server handed it out.
exportApp("--platform web --output-dir ../dist/web", { EXPO_PUBLIC_API_URL: "", ICONS_IN_USE });

const page = fs.readFileSync(path.join(OUTPUT, "index.html"), "utf8");
/** Each of these has a hash of its content in its name. */
const files = fs
  .readdirSync(OUTPUT, { recursive: true, encoding: "utf8" })
  .map((name) => name.replaceAll(path.sep, "/"))
  .filter((name) => /\.(js|css|ttf|png)$/.test(name));

const revision = createHash("sha256").update(page).digest("hex");
await build({
  entryPoints: [path.join(ROOT, "app/service-worker.js")],
  outdir: OUTPUT,
  bundle: true,
  minify: true,
  define: {
    "self.APP_FILES": JSON.stringify([
      { url: "index.html", revision },
      ...files.map((url) => ({ url, revision: null })),
    ]),
  },
});

await Promise.all(
  ["favicon.ico", ...files.filter((name) => !name.endsWith(".png"))].map(async (name) => {
    const file = path.join(OUTPUT, name);
    const content = fs.readFileSync(file);
    // The best compression takes seconds, so it is kept for the files that the first screen waits for.
    const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: page.includes(name) ? 11 : 6 };
    fs.writeFileSync(`${file}.br`, await promisify(zlib.brotliCompress)(content, { params }));
    // Browsers ask for Brotli only over HTTPS and on localhost.
    fs.writeFileSync(`${file}.gz`, zlib.gzipSync(content));
  }),
);
