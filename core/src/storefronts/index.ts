import { z } from "zod";

import { personSchema } from "../accounts/index.ts";
import { defineRoute, idSchema, pageQuery, typedLine, typedText } from "../api/index.ts";
import { photoUrlSchema } from "../media/index.ts";

const SLUG_SHAPE = "Use 3 to 40 letters, digits and hyphens, like oak-hill-trailers.";

/** Case, spaces and accents make no difference: `Peña Tools` is `pena-tools`. */
const slugSchema = z
  .string(SLUG_SHAPE)
  .max(200, { error: SLUG_SHAPE, abort: true })
  .overwrite((slug) =>
    slug
      .trim()
      .toLowerCase()
      .normalize("NFD")
      .replace(/[\u0300-\u036f'’]/g, "")
      .replace(/\s+/g, "-"),
  )
  .regex(/^[a-z0-9][a-z0-9-]{1,38}[a-z0-9]$/, SLUG_SHAPE);

/** A storefront keeps every address that it has had, so their number is limited. */
export const MAX_STOREFRONT_ADDRESSES = 20;

export const storefrontEntrySchema = z.object({
  slug: slugSchema,
  bio: typedText("The bio", 600),
  banner: photoUrlSchema.nullish(),
});

/** A field that is left out stays as it is. A new storefront needs its `slug`. */
const storefrontChangesSchema = storefrontEntrySchema.partial();
export type StorefrontChanges = z.output<typeof storefrontChangesSchema>;

const storefrontSchema = z.object({
  ownerId: idSchema,
  slug: z.string(),
  bio: z.string(),
  banner: z.string().nullable(),
  url: z.string(),
});
export type Storefront = z.infer<typeof storefrontSchema>;

export const storefrontPaths = (slug: string) => ({
  page: `/s/${slug}`,
  code: `/s/${slug}/code.png`,
  flyer: `/s/${slug}/flyer`,
});

const publicPage = {
  method: "GET",
  topic: "storefronts",
  access: "public",
  params: z.object({ slug: typedLine("The address", 100) }),
  response: z.unknown(),
} as const;
const HTML = "text/html; charset=utf-8";

export const listingPagePath = (id: string): string => `/l/${id}`;

export const storefrontRoutes = {
  own: defineRoute({
    method: "GET",
    path: "/me/storefront",
    topic: "storefronts",
    summary: "Read your storefront, if you have one",
    response: z.object({ storefront: storefrontSchema.nullable() }),
  }),
  save: defineRoute({
    method: "PUT",
    path: "/me/storefront",
    topic: "storefronts",
    summary: "Publish or change your storefront",
    body: storefrontChangesSchema,
    response: storefrontSchema,
  }),
  find: defineRoute({
    ...publicPage,
    path: "/storefronts/:slug",
    summary: "Read whose storefront an address is",
    response: z.object({ owner: personSchema, city: z.string().nullable(), bio: z.string() }),
  }),
  page: defineRoute({
    ...publicPage,
    path: "/s/:slug",
    summary: "An owner's public page. An earlier address redirects to the present one",
    query: pageQuery.pick({ cursor: true }),
    produces: HTML,
  }),
  flyer: defineRoute({
    ...publicPage,
    path: "/s/:slug/flyer",
    summary: "A page to print, with the storefront's QR code",
    produces: HTML,
  }),
  code: defineRoute({
    ...publicPage,
    path: "/s/:slug/code.png",
    summary: "The storefront's QR code",
    produces: "image/png",
  }),
  listingPage: defineRoute({
    ...publicPage,
    path: "/l/:id",
    summary: "An active listing's public page, with a link preview and structured data",
    // A link that was cut short gets a page that says so, and not a JSON error.
    params: z.object({ id: typedLine("The address", 100) }),
    produces: HTML,
  }),
  sitemap: defineRoute({
    method: "GET",
    path: "/sitemap.xml",
    topic: "storefronts",
    access: "public",
    summary: "Every active listing's page. If there are many, it is an index of parts, which `after` and `upTo` name",
    query: z.object({ after: idSchema.optional(), upTo: idSchema.optional() }),
    produces: "application/xml; charset=utf-8",
    response: z.unknown(),
  }),
  robots: defineRoute({
    method: "GET",
    path: "/robots.txt",
    topic: "storefronts",
    access: "public",
    summary: "Tells search engines where the sitemap is",
    produces: "text/plain; charset=utf-8",
    response: z.unknown(),
  }),
};
