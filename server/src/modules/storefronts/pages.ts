import { WEB_APP_BASE } from "@peer-rental/core/links";
import { CATEGORY_LABELS, priceLine } from "@peer-rental/core/listings";
import { thumbnailUrl } from "@peer-rental/core/media";
import { listingPagePath, storefrontPaths } from "@peer-rental/core/storefronts";
import { countOf } from "@peer-rental/core/text";

import { markup } from "../../web/markup.ts";
import { linkPreview, page } from "../../web/page.ts";
import type { Shelves, Shop } from "./showcase.ts";

type Item = Shelves["featured"][number];

const card = (item: Item) => markup`
<li><a class="card" href="${listingPagePath(item.id)}">
  ${item.photos[0] && markup`<img src="${thumbnailUrl(item.photos[0])}" alt="" loading="lazy">`}
  <div>
    ${item.badge && markup`<span class="tag">${item.badge}</span>`}
    <strong>${item.title}</strong>
    <span class="muted">${CATEGORY_LABELS[item.category]} · ${priceLine(item)}</span>
    <span class="action">${item.forRent ? "Check dates and book" : "See it and buy"}</span>
  </div>
</a></li>`;

const shelf = (heading: string, items: Item[]) =>
  items.length > 0 && markup`<h2>${heading}</h2><ul class="shelf">${items.map(card)}</ul>`;

export function storefrontPage(shop: Shop, { featured, others }: Shelves, origin: string, siteName: string): string {
  const title = `${shop.displayName} · Equipment to rent`;
  const summary = shop.bio || `Rent equipment from ${shop.displayName} in ${shop.city}.`;
  const path = storefrontPaths(shop.slug).page;
  const picture = shop.banner ?? (featured[0] ?? others.items[0])?.photos[0];

  const body = markup`
<header>${shop.banner ? markup`<img class="banner" src="${shop.banner}" alt="">` : markup`<div class="banner"></div>`}</header>
<main>
  <div class="owner">
    ${shop.avatarUrl && markup`<img src="${thumbnailUrl(shop.avatarUrl)}" alt="">`}
    <div>
      <h1>${shop.displayName}</h1>
      <span class="muted">${shop.city}${shop.reviewCount > 0 && ` · ★ ${shop.rating.toFixed(1)} from ${countOf(shop.reviewCount, "review")}`}</span>
    </div>
  </div>
  ${shop.bio && markup`<p class="bio">${shop.bio}</p>`}
  ${shelf("Featured", featured)}
  ${shelf(featured.length > 0 ? "More equipment" : "Equipment", others.items)}
  ${featured.length + others.items.length === 0 && markup`<p class="muted">Nothing is listed just now. Check back soon.</p>`}
  ${others.nextCursor && markup`<a class="button" rel="next" href="${path}?cursor=${others.nextCursor}">See more</a>`}
</main>
<footer class="muted">Booked and paid through ${siteName}, with every rental covered by its protection plan.</footer>`;

  return page(title, body, linkPreview({ siteName, title, summary, origin, path, picture }));
}

export const flyerPage = ({ displayName, slug }: Shop, origin: string): string =>
  page(
    `${displayName} · Flyer`,
    markup`
<main class="centred">
  <h1>Rent equipment from ${displayName}</h1>
  <p>Scan to see what is free, and book it.</p>
  <img class="code" src="${storefrontPaths(slug).code}" alt="QR code of the address below">
  <p><strong>${origin}${storefrontPaths(slug).page}</strong></p>
</main>`,
  );

const missingPage = (heading: string, advice: string) =>
  page(
    heading,
    markup`
<main class="centred">
  <h1>${heading}</h1>
  <p class="muted">${advice}</p>
  <a class="button" href="${WEB_APP_BASE}/">Find equipment near you</a>
</main>`,
  );

export const MISSING_PAGE = missingPage("No storefront here", "Check the address. Its owner may also have closed it.");
export const MISSING_LISTING = missingPage(
  "This item isn't available",
  "It may have been sold, or turned off for now.",
);
