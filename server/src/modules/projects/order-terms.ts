import { createHash } from "node:crypto";

import { sumOf } from "@peer-rental/core/pricing";
import type { Project } from "@peer-rental/core/projects";

import type { OwnerGroup } from "./bills.ts";
import type { PricedItem } from "./problems.ts";

type Bill = OwnerGroup<PricedItem>;

/** A booking is answered whole, so it is instant only if all of its items are. */
export const isInstant = ({ lines }: Bill): boolean => lines.every((line) => line.instantBook);

/** What a renter agrees to by checking out, besides the total. */
export function orderTermsOf(bills: Bill[]): Pick<Project, "chargedNow" | "heldNow" | "termsVersion"> {
  const chargedNow = sumOf(bills.filter(isInstant), "total");
  const terms = bills
    .flatMap(({ lines }) => lines)
    .filter(({ listing }) => listing.rentalTerms !== "")
    .map(({ listing }) => [listing.id, listing.rentalTerms]);
  return {
    chargedNow,
    heldNow: sumOf(bills, "total") - chargedNow,
    termsVersion: terms.length > 0 ? createHash("sha256").update(JSON.stringify(terms)).digest("base64url") : null,
  };
}
