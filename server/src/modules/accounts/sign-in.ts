import {
  CHANNELS,
  CODE_MINUTES,
  type Channel,
  type CodeSent,
  type Session,
  channelOf,
  type signInRoutes,
} from "@peer-rental/core/accounts";
import { type RouteRequest, forbidden, invalid } from "@peer-rental/core/api";

import type { Context } from "../../kernel/context.ts";
import { issueCode, redeemCode } from "./codes.ts";
import { recordConsent } from "./consent.ts";
import { requireContact } from "./contacts.ts";
import { openSession } from "./sessions.ts";
import { userOfContact } from "./users.ts";

const USE_THE_OTHER: Record<Channel, string> = {
  email: "We can't send email here. Use your phone number.",
  sms: "We can't send text messages here. Use your email address.",
};

/** The channels that the operator has set up. */
export const workingChannels = ({ providers }: Context): Channel[] =>
  CHANNELS.filter((channel) => (channel === "email" ? providers.mail : providers.sms));

/** Where no channel is set up, codes are printed in the terminal, so both kinds of contact work. */
export function signInChannels(ctx: Context): Channel[] {
  const working = workingChannels(ctx);
  return working.length === 0 || ctx.settings.mode === "demo" ? [...CHANNELS] : working;
}

/** Answers alike whether or not the contact has an account. */
export async function sendCode(ctx: Context, typedContact: string, address: string): Promise<CodeSent> {
  const contact = requireContact(typedContact);
  if (ctx.settings.mode === "demo") return { contact, channel: "demo" };
  const wanted = channelOf(contact);
  if (!signInChannels(ctx).includes(wanted)) throw invalid("contact", USE_THE_OTHER[wanted]);

  const channel = workingChannels(ctx).includes(wanted) ? wanted : "terminal";
  await issueCode(ctx, contact, address, (code) => deliver(ctx, { contact, channel }, code));
  return { contact, channel };
}

async function deliver({ providers, settings }: Context, { contact: to, channel }: CodeSent, code: string) {
  const text = `${code} is your ${settings.MARKETPLACE_NAME} code. It works for ${CODE_MINUTES} minutes. Don't share it.`;
  if (channel === "email") await providers.mail?.send({ to, subject: "Your sign-in code", text });
  else if (channel === "sms") await providers.sms?.send({ to, text });
  else providers.terminal(`Sign-in code for ${to}: ${code}`);
}

export async function signIn(ctx: Context, proof: RouteRequest<typeof signInRoutes.signIn>["body"]): Promise<Session> {
  const contact = requireContact(proof.contact);
  await redeemCode(ctx, contact, proof.code, 401);

  const user = await userOfContact(ctx, contact);
  if (user.suspendedAt) {
    const support = ctx.settings.SUPPORT_CONTACT ?? "support";
    throw forbidden(`This account is suspended. Contact ${support} if you think that is a mistake.`, "suspended");
  }
  if (proof.acceptsTerms) await recordConsent(ctx, user.id);
  return openSession(ctx, user);
}
