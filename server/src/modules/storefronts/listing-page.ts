import { MAX_CLAIM } from "@peer-rental/core/claims";
import { WEB_APP_BASE, appLink } from "@peer-rental/core/links";
import { CATEGORY_LABELS, CONDITION_LABELS, type Listing, leadPrice, priceLine } from "@peer-rental/core/listings";
import { thumbnailUrl } from "@peer-rental/core/media";
import { type Cents, formatPrice } from "@peer-rental/core/money";
import { listingPagePath, storefrontPaths } from "@peer-rental/core/storefronts";
import { countOf } from "@peer-rental/core/text";

import { markup, structuredData } from "../../web/markup.ts";
import { linkPreview, page } from "../../web/page.ts";
import type { Showpiece } from "./showcase.ts";

const GOOD_RELATIONS = "http://purl.org/goodrelations/v1#";

function offerOf(businessFunction: "LeaseOut" | "Sell", cents: Cents, url: string) {
  const price = { price: (cents / 100).toFixed(2), priceCurrency: "USD" };
  return {
    "@type": "Offer",
    url,
    ...price,
    businessFunction: GOOD_RELATIONS + businessFunction,
    availability: "https://schema.org/InStock",
    itemCondition: "https://schema.org/UsedCondition",
    ...(businessFunction === "LeaseOut" && {
      priceSpecification: { "@type": "UnitPriceSpecification", ...price, unitCode: "DAY" },
    }),
  };
}

/** The listing as a schema.org Product. */
function productOf(listing: Listing, origin: string) {
  const { id, title, description, photos, category, rating, reviewCount, forRent, rateDay, forSale, salePrice } =
    listing;
  const url = origin + listingPagePath(id);
  return {
    "@context": "https://schema.org",
    "@type": "Product",
    name: title,
    description,
    url,
    image: photos.map((photo) => origin + photo),
    category: CATEGORY_LABELS[category],
    offers: [
      forRent && offerOf("LeaseOut", rateDay, url),
      forSale && salePrice && offerOf("Sell", salePrice, url),
    ].filter(Boolean),
    ...(reviewCount > 0 && { aggregateRating: { "@type": "AggregateRating", ratingValue: rating, reviewCount } }),
  };
}

const photoStrip = ({ photos, title }: Listing) => markup`
<div class="photos" tabindex="0" role="group" aria-label="Photos">${photos.map(
  (photo, position) =>
    markup`<img src="${thumbnailUrl(photo)}" alt="Photo ${position + 1} of ${title}"${position > 0 && markup` loading="lazy"`}>`,
)}</div>`;

const deliveries = ({ deliveryOptions }: Listing) =>
  deliveryOptions.length > 0 &&
  markup`<ul>${deliveryOptions.map(
    ({ label, maxMiles, fee }) =>
      markup`<li>${label}: ${fee > 0 ? formatPrice(fee) : "free"}, within ${countOf(maxMiles, "mile")}</li>`,
  )}</ul>`;

export function listingPage({ listing, city, slug }: Showpiece, origin: string, siteName: string): string {
  const { id, owner, description, forRent, deposit, rentalTerms, rating, reviewCount } = listing;
  const title = `${listing.title} · ${leadPrice(listing)}`;
  const near = city ? ` near ${city}` : "";
  const summary = `${forRent ? "Rent" : "Buy"} it from ${owner.displayName}${near}. ${priceLine(listing)}.`;
  const facts = [
    CATEGORY_LABELS[listing.category],
    `${CONDITION_LABELS[listing.condition]} condition`,
    city,
    reviewCount > 0 && `★ ${rating.toFixed(1)} from ${countOf(reviewCount, "review")}`,
  ];

  const body = markup`
<main class="prose">
  ${photoStrip(listing)}
  <h1>${listing.title}</h1>
  <p class="price">${priceLine(listing)}</p>
  <span class="muted">${facts.filter(Boolean).join(" · ")}</span>
  <div><a class="button" href="${WEB_APP_BASE}${appLink("Explore", "Listing", { id })}">${forRent ? "Check dates and book" : "See it and buy"}</a></div>
  ${description && markup`<p class="bio">${description}</p>`}
  <h2>${listing.deliveryOptions.length > 0 ? "Pickup or delivery" : "Pickup only"}</h2>
  <p>Pick it up${near}. You get the address once the owner confirms.</p>
  ${deliveries(listing)}
  ${
    forRent &&
    markup`<h2>Good to know</h2>
  <p>Fees and any tax are added once you choose dates. ${deposit > 0 && `A ${formatPrice(deposit)} deposit is held on your card. `}Every rental is covered against damage and loss up to ${formatPrice(MAX_CLAIM)}.</p>
  ${rentalTerms && markup`<h2>Rental terms</h2><p class="bio">${rentalTerms}</p>`}`
  }
  <h2>Owner</h2>
  <p>${owner.displayName}${owner.idVerified && " · ID verified"}${slug && markup` · <a href="${storefrontPaths(slug).page}">See all their equipment</a>`}</p>
</main>
<footer class="prose muted">Booked and paid through <a href="${WEB_APP_BASE}/">${siteName}</a>.</footer>`;

  const preview = linkPreview({
    siteName,
    title,
    summary,
    origin,
    path: listingPagePath(id),
    picture: listing.photos[0],
  });
  return page(title, body, markup`${preview}${structuredData(productOf(listing, origin))}`);
}
