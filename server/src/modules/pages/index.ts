import { PAGE_NAMES, pageRoute } from "@peer-rental/core/pages";

import { endpoint } from "../../http/endpoint.ts";
import type { Module } from "../../kernel/module.ts";
import { renderPage } from "./render.ts";

export { termsVersion } from "./sources.ts";

export const pagesModule: Module = {
  endpoints: PAGE_NAMES.map((name) => endpoint(pageRoute(name), (ctx) => renderPage(ctx, name))),
};
