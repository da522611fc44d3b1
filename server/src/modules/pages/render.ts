import { WEB_APP_BASE } from "@peer-rental/core/links";
import { PAGE_NAMES, PAGE_TITLES, type PageName } from "@peer-rental/core/pages";

import type { Context } from "../../kernel/context.ts";
import { fromMarkdown, markup } from "../../web/markup.ts";
import { page } from "../../web/page.ts";
import { readSource } from "./sources.ts";

export async function renderPage(ctx: Context, name: PageName): Promise<string> {
  const { MARKETPLACE_NAME, SUPPORT_CONTACT = "“Report a problem” on a booking, or “Report” on a profile or listing" } =
    ctx.settings;
  const content = await fromMarkdown(await readSource(ctx, name), { MARKETPLACE_NAME, SUPPORT_CONTACT });
  const links = PAGE_NAMES.map((other) => markup` · <a href="/${other}">${PAGE_TITLES[other]}</a>`);
  return page(
    `${PAGE_TITLES[name]} · ${MARKETPLACE_NAME}`,
    markup`
<main class="prose">${content}</main>
<footer class="prose muted"><a href="${WEB_APP_BASE}/">${MARKETPLACE_NAME}</a>${links}</footer>`,
  );
}
