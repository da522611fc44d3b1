import { createHmac } from "node:crypto";

import { fillPath, notFound } from "@peer-rental/core/api";
import { WEB_APP_BASE, appLink } from "@peer-rental/core/links";
import { NOTICE_KINDS, noticeChoiceRoutes as routes } from "@peer-rental/core/notices";

import { installationSecret } from "../../db/app-state.ts";
import { endpoint } from "../../http/endpoint.ts";
import type { Context } from "../../kernel/context.ts";
import { hashSecret } from "../../kernel/secrets.ts";
import { type Markup, markup } from "../../web/markup.ts";
import { page } from "../../web/page.ts";
import { saveChoices } from "./choices.ts";

const SECRET_KEY = "notices.unsubscribe";
const ALL_OFF = Object.fromEntries(NOTICE_KINDS.map((kind) => [kind, false]));

async function signatureOf({ db }: Context, userId: string): Promise<string> {
  const secret = await installationSecret(db, SECRET_KEY);
  return createHmac("sha256", secret).update(userId).digest("base64url");
}

/** It needs no session, since a mail provider opens it on the reader's behalf. */
export const unsubscribePath = async (ctx: Context, id: string): Promise<string> =>
  fillPath(routes.unsubscribe.path, { id, signature: await signatureOf(ctx, id) });

async function assertSigned(ctx: Context, { id, signature }: { id: string; signature: string }): Promise<void> {
  // Hashes are compared so that the time taken says nothing about the signature.
  if (hashSecret(signature) !== hashSecret(await signatureOf(ctx, id))) throw notFound("address");
}

const pageSaying = (title: string, content: Markup) =>
  page(
    title,
    markup`
<main class="centred">
  <h1>${title}</h1>
  ${content}
  <p><a href="${WEB_APP_BASE}${appLink("Explore", "NoticeChoices")}">Choose what reaches you</a></p>
</main>`,
  );

export const unsubscribeEndpoints = [
  // Mail scanners open every link, so a GET changes nothing.
  endpoint(routes.unsubscribePage, async (ctx, { params }) => {
    await assertSigned(ctx, params);
    return pageSaying(
      "Stop these emails?",
      markup`<p>${ctx.settings.MARKETPLACE_NAME} will no longer email you notices, even about requests that expire.</p>
  <form method="post"><button class="button" name="List-Unsubscribe" value="One-Click">Unsubscribe</button></form>`,
    );
  }),
  endpoint(routes.unsubscribe, async (ctx, { params }) => {
    await assertSigned(ctx, params);
    await saveChoices(ctx, params.id, { email: ALL_OFF });
    return pageSaying(
      "You are unsubscribed",
      markup`<p>Notices stay in the app's Inbox, and sign-in codes still reach you.</p>`,
    );
  }),
];
