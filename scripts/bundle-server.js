import fs from "node:fs";
import path from "node:path";

import { build } from "esbuild";
import ts from "typescript";

import { ROOT } from "./steps.js";

/**
 * In Node 20, `{ ...row, more }` gives every object that it makes a hidden class of its own, which slows all the code
 * that later reads it. `{ ...null, ...row, more }` means the same and does not.
 * @param {string} code
 */
function withoutLeadingSpreads(code) {
  const cuts = [0];
  /** @param {ts.Node} node */
  function visit(node) {
    const [first, second] = ts.isObjectLiteralExpression(node) ? node.properties : [];
    if (first && second && ts.isSpreadAssignment(first)) cuts.push(first.pos);
    ts.forEachChild(node, visit);
  }
  visit(ts.createSourceFile("bundle.js", code, ts.ScriptTarget.Latest));
  return cuts.map((cut, index) => code.slice(cut, cuts[index + 1])).join(" ...null,");
}

const { dependencies } = JSON.parse(fs.readFileSync(path.join(ROOT, "package.json"), "utf8"));
const outdir = path.join(ROOT, "dist/server");
fs.rmSync(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: ROOT,
  entryPoints: ["server/src/cli.ts"],
  outdir,
  bundle: true,
  splitting: true,
  platform: "node",
  target: "node20",
  format: "esm",
  external: Object.keys(dependencies),
});
for (const file of fs.readdirSync(outdir).map((name) => path.join(outdir, name))) {
  fs.writeFileSync(file, withoutLeadingSpreads(fs.readFileSync(file, "utf8")));
}
