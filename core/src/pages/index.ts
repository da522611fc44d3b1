import { z } from "zod";

import { defineRoute } from "../api/index.ts";

export const PAGE_TITLES = { terms: "Terms of use", privacy: "Privacy notice", help: "Help" } as const;
export type PageName = keyof typeof PAGE_TITLES;
export const PAGE_NAMES = Object.keys(PAGE_TITLES) as PageName[];

export const pageRoute = (name: PageName) =>
  defineRoute({
    method: "GET",
    path: `/${name}`,
    topic: "system",
    summary: `${PAGE_TITLES[name]}, as a page`,
    access: "public",
    produces: "text/html; charset=utf-8",
    response: z.unknown(),
  });
