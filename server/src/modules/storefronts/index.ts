import { notFound } from "@peer-rental/core/api";
import { type Storefront, storefrontPaths, storefrontRoutes } from "@peer-rental/core/storefronts";

import { endpoint } from "../../http/endpoint.ts";
import { publicOrigin } from "../../http/public-url.ts";
import type { Module } from "../../kernel/module.ts";
import { listingPage } from "./listing-page.ts";
import { MISSING_LISTING, MISSING_PAGE, flyerPage, storefrontPage } from "./pages.ts";
import { findShop, findShowpiece, readShelves } from "./showcase.ts";
import { writeSitemap } from "./sitemap.ts";
import { type StorefrontRow, bannerOnShow, closeOnDeletion, findOwnStorefront, saveStorefront } from "./storefronts.ts";

export { setFeatured } from "./storefronts.ts";

const withUrl = (row: StorefrontRow, origin: string): Storefront => ({
  ...row,
  url: origin + storefrontPaths(row.slug).page,
});

export const storefrontsModule: Module = {
  endpoints: [
    endpoint(storefrontRoutes.own, async (ctx, { user, request }) => {
      const row = await findOwnStorefront(ctx, user.id);
      return { storefront: row ? withUrl(row, publicOrigin(ctx, request)) : null };
    }),
    endpoint(storefrontRoutes.save, async (ctx, { user, body, request }) =>
      withUrl(await saveStorefront(ctx, user.id, body), publicOrigin(ctx, request)),
    ),
    endpoint(storefrontRoutes.find, async (ctx, { params }) => {
      const shop = await findShop(ctx, params.slug);
      if (!shop) throw notFound("storefront");
      return shop;
    }),
    endpoint(storefrontRoutes.page, async (ctx, { params, query, request, reply }) => {
      const shop = await findShop(ctx, params.slug);
      if (shop && shop.slug !== params.slug.toLowerCase()) return reply.redirect(storefrontPaths(shop.slug).page, 301);
      void reply.status(shop ? 200 : 404);
      return shop
        ? storefrontPage(
            shop,
            await readShelves(ctx, shop.ownerId, query.cursor),
            publicOrigin(ctx, request),
            ctx.settings.MARKETPLACE_NAME,
          )
        : MISSING_PAGE;
    }),
    endpoint(storefrontRoutes.flyer, async (ctx, { params, request, reply }) => {
      const shop = await findShop(ctx, params.slug);
      void reply.status(shop ? 200 : 404);
      return shop ? flyerPage(shop, publicOrigin(ctx, request)) : MISSING_PAGE;
    }),
    endpoint(storefrontRoutes.code, async (ctx, { params, request }) => {
      const shop = await findShop(ctx, params.slug);
      if (!shop) throw notFound("storefront");
      const { default: qrcode } = await import("qrcode");
      return qrcode.toBuffer(withUrl(shop, publicOrigin(ctx, request)).url, { scale: 16 });
    }),
    endpoint(storefrontRoutes.listingPage, async (ctx, { params, request, reply }) => {
      const shown = await findShowpiece(ctx, params.id);
      void reply.status(shown ? 200 : 404);
      return shown ? listingPage(shown, publicOrigin(ctx, request), ctx.settings.MARKETPLACE_NAME) : MISSING_LISTING;
    }),
    endpoint(storefrontRoutes.sitemap, (ctx, { query, request }) =>
      writeSitemap(ctx, publicOrigin(ctx, request), query),
    ),
    endpoint(
      storefrontRoutes.robots,
      (ctx, { request }) =>
        `User-agent: *\nAllow: /\nSitemap: ${publicOrigin(ctx, request)}${storefrontRoutes.sitemap.path}\n`,
    ),
  ],
  listeners: [bannerOnShow, closeOnDeletion],
};
