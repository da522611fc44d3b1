import { accountRoutes } from "@peer-rental/core/accounts";
import { messageRoutes } from "@peer-rental/core/messages";
import { moderationRoutes } from "@peer-rental/core/moderation";
import { noticeRoutes } from "@peer-rental/core/notices";
import { projectRoutes } from "@peer-rental/core/projects";
import { quoteRoutes } from "@peer-rental/core/quotes";
import { saleRoutes } from "@peer-rental/core/sales";

import { sendMessage } from "../modules/messages/index.ts";
import type { Cast, Member } from "./cast.ts";
import type { FindItem } from "./shelves.ts";
import type { Stage } from "./stage.ts";

/** Messages, quotes, sales, a cart that is ready to check out, and work for support staff. */
export function scriptDealings(stage: Stage, { renter, renter2, renter3, owner }: Cast, item: FindItem): void {
  async function chat(asker: Member, title: string, ...turns: string[]) {
    const { id, keeper } = item(title);
    const conversation = await asker.call(messageRoutes.start, { body: { listingId: id } });
    for (const [turn, text] of turns.entries()) {
      await sendMessage(stage.marketplace.ctx, (turn % 2 === 0 ? asker : keeper).id, {
        conversationId: conversation.id,
        text,
        photoUrls: [],
      });
    }
  }
  stage.on(-4, "09:00", () =>
    chat(
      renter,
      "5×8 utility trailer",
      "Will twelve-foot boards fit?",
      "Yes, with the gate down and a flag on the end. I'll lend you straps.",
    ),
  );
  stage.on(-1, "19:00", () =>
    chat(
      renter,
      "One-person earth auger",
      "Does it cope with clay?",
      "It does. Soak the ground the night before.",
      "Good tip, thanks.",
    ),
  );
  stage.lately(() => chat(renter2, "Teardrop camper", "Does it have electric brakes?"));

  stage.on(-1, "12:00", async () => {
    const quote = await renter.call(quoteRoutes.request, {
      body: { ownerId: owner.id, request: "I'm clearing a back yard and washing the patio.", ...stage.span(24, 25) },
    });
    const line = (title: string, price: number) => ({ listingId: item(title).id, ...stage.span(24, 25), price });
    const lines = [line("5×10 dump trailer", 18_000), line("Gas pressure washer, 3,200 psi", 7000)];
    await owner.call(quoteRoutes.send, { params: quote, body: { lines, note: "A better price for taking both." } });
  });
  stage.lately(() =>
    renter3.call(quoteRoutes.request, {
      body: { ownerId: owner.id, request: "What would I need for a weekend at the lake for four?" },
    }),
  );

  const purchase = (title: string) =>
    renter.call(saleRoutes.buy, {
      params: item(title),
      body: { paymentMethodId: renter.cardId, expectedTotal: item(title).salePrice ?? 0 },
    });
  stage.on(-8, "15:00", async () =>
    item("Survey drone").keeper.call(saleRoutes.handover, { params: await purchase("Survey drone") }),
  );
  stage.lately(() => purchase("Battery chainsaw"));

  // People keep up with their inbox, so only the last day's notices are unread.
  stage.on(-1, "11:00", async () => {
    for (const member of [renter, renter2, renter3, owner]) {
      const [newest] = (await member.call(noticeRoutes.list, {})).items;
      if (newest) await member.call(noticeRoutes.readAll, { body: { upTo: newest.id } });
    }
  });

  stage.lately(async () => {
    const project = await renter.call(projectRoutes.create, { body: { name: "Build the deck" } });
    for (const title of ["5×8 utility trailer", "12-inch sliding miter saw", "One-person earth auger"]) {
      await renter.call(projectRoutes.addItem, {
        params: project,
        body: { listingId: item(title).id, ...stage.span(19, 21) },
      });
    }
  });

  stage.lately(async () => {
    await renter3.call(accountRoutes.submitIdentity, {
      body: { legalName: "Sample Renter Three", photos: [await renter3.upload("idCard", 1, 1)] },
    });
    await renter2.call(moderationRoutes.report, {
      body: {
        subject: "listing",
        id: item("Cinema camera rig").id,
        reason: "The photo doesn't match the description. (Sample report)",
      },
    });
  });
}
