// Makes the app's icon, splash image and favicon from its mark. Run it after changing app/assets/mark.svg.
import path from "node:path";

import sharp from "sharp";

import { ROOT } from "./steps.js";

const asset = (/** @type {string} */ name) => path.join(ROOT, "app/assets", name);
const mark = (/** @type {number} */ size) => sharp(asset("mark.svg"), { density: 800 }).resize(size);
const onBlue = { background: "#005AC2" };

await mark(1024).toFile(asset("mark.png"));
await mark(1024).flatten(onBlue).toFile(asset("icon.png"));
await mark(96).flatten(onBlue).toFile(asset("favicon.png"));
