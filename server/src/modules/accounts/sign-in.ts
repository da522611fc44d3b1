import { CODE_MINUTES, type CodeSent, type Session } from "@peer-rental/core/accounts";
import { ApiError, forbidden } from "@peer-rental/core/api";

import type { Context } from "../../kernel/context.ts";
import { issueCode, redeemCode } from "./codes.ts";
import { isEmail, requireContact } from "./contacts.ts";
import { openSession } from "./sessions.ts";
import { userOfContact } from "./users.ts";

/** Answers alike whether or not the contact has an account. */
export async function sendCode(ctx: Context, typedContact: string, address: string): Promise<CodeSent> {
  const contact = requireContact(typedContact);
  if (ctx.settings.mode === "demo") return { contact, channel: "demo" };

  const code = await issueCode(ctx, contact, address);
  // Sent here and not by a job, which would have to store the code.
  const channel = await deliver(ctx, contact, code).catch((err: unknown) => {
    ctx.log.error({ err }, "a sign-in code could not be sent");
    throw new ApiError(503, "code_not_sent", "We couldn't send a code there. Check it, or try again in a minute.");
  });
  return { contact, channel };
}

async function deliver({ providers, settings }: Context, to: string, code: string): Promise<CodeSent["channel"]> {
  const text = `${code} is your ${settings.MARKETPLACE_NAME} code. It works for ${CODE_MINUTES} minutes. Don't share it.`;
  if (isEmail(to) && providers.mail) {
    await providers.mail.send({ to, subject: "Your sign-in code", text });
    return "email";
  }
  if (!isEmail(to) && providers.sms) {
    await providers.sms.send({ to, text });
    return "sms";
  }
  providers.terminal(`Sign-in code for ${to}: ${code}`);
  return "terminal";
}

export async function signIn(ctx: Context, typedContact: string, code: string): Promise<Session> {
  const contact = requireContact(typedContact);
  if (ctx.settings.mode !== "demo") await redeemCode(ctx, contact, code);

  const user = await userOfContact(ctx, contact);
  if (user.suspendedAt) {
    throw forbidden("This account is suspended. Contact support if you think that is a mistake.", "suspended");
  }
  return openSession(ctx, user);
}
