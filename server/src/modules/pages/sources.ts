import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

import type { PageName } from "@peer-rental/core/pages";

import { SHIPPED_PAGES } from "../../built.ts";
import type { Context } from "../../kernel/context.ts";

/** The operator's Markdown file if they have one, and ours otherwise. It is read each time, so an edit needs no restart. */
export async function readSource({ settings: { PAGES_DIR } }: Context, name: PageName): Promise<string> {
  const own = PAGES_DIR && path.join(PAGES_DIR, `${name}.md`);
  const file = own && fs.existsSync(own) ? own : path.join(SHIPPED_PAGES, `${name}.md`);
  return new TextDecoder().decode(await fs.promises.readFile(file));
}

/** Names the text that a user agrees to: the SHA-256 of the terms followed by the privacy notice. */
export const termsVersion = async (ctx: Context): Promise<string> =>
  createHash("sha256")
    .update(await readSource(ctx, "terms"))
    .update(await readSource(ctx, "privacy"))
    .digest("hex");
