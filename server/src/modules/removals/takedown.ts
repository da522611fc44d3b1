import { conflict } from "@peer-rental/core/api";
import { appLink } from "@peer-rental/core/links";

import type { Context } from "../../kernel/context.ts";
import { declineRequestsFor } from "../bookings/index.ts";
import { OFF, changeListing } from "../listings/index.ts";
import { closeFlag, recordAdminAction } from "../moderation/index.ts";
import { notify } from "../notices/index.ts";

const OWNERS_TAB = { tab: "MyListings", link: appLink("MyListings") } as const;

export const takeListingDown = (ctx: Context, adminId: string, listingId: string, reason: string) =>
  changeListing(ctx, listingId, async (ctx, { ownerId: userId, title, takedownReason }) => {
    if (takedownReason !== null) throw conflict("This listing is already taken down.");
    await recordAdminAction(ctx, { adminId, action: "Took a listing down", reason, userId, listingId });
    await declineRequestsFor(ctx, listingId, "The item is no longer available.");
    await closeFlag(ctx, { kind: "report", listingId, resolution: `Taken down: ${reason}` });
    await notify(ctx, {
      ...OWNERS_TAB,
      userId,
      kind: "action",
      title: "Support took a listing down",
      body: `${title}: ${reason}`,
    });
    return { ...OFF, takedownReason: reason };
  });

/** The listing stays off. Whether to offer it again is its owner's choice. */
export const restoreListing = (ctx: Context, adminId: string, listingId: string, reason: string) =>
  changeListing(ctx, listingId, async (ctx, { ownerId: userId, title, takedownReason }) => {
    if (takedownReason === null) throw conflict("This listing isn't taken down.");
    await recordAdminAction(ctx, { adminId, action: "Restored a listing", reason, userId, listingId });
    const body = `You can turn ${title} on again.`;
    await notify(ctx, { ...OWNERS_TAB, userId, title: "Support restored a listing", body });
    return { takedownReason: null };
  });
