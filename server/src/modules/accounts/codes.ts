import { randomInt, scrypt } from "node:crypto";
import { promisify } from "node:util";

import {
  CODE_DIGITS,
  CODE_MINUTES,
  MAX_CODES_PER_ADDRESS_HOUR,
  MAX_CODES_PER_DAY,
  MAX_CODES_PER_HOUR,
  MAX_TRIES_PER_CODE,
} from "@peer-rental/core/accounts";
import { ApiError } from "@peer-rental/core/api";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@peer-rental/core/time";

import { lockNames } from "../../db/locks.ts";
import { defineChore } from "../../jobs/job.ts";
import { after } from "../../kernel/clock.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";

const derive = promisify<string, string, number, Buffer>(scrypt);

/** A code is short enough to guess from a fast hash within its lifetime, so this one is slow. */
const hashCode = async (code: string, salt: string) => (await derive(code, salt, 32)).toString("base64url");

const tooManyCodes = (when: string) =>
  new ApiError(429, "too_fast", `That is too many codes for now. Use the last one, or try again ${when}.`);

/** Makes and sends the one code that the contact can now sign in with. The limits are rows, so they hold across processes. */
export async function issueCode(
  ctx: Context,
  contact: string,
  address: string,
  send: (code: string) => Promise<void>,
): Promise<void> {
  // Once before the slow hash, so that a refusal is cheap, and again under the lock.
  await refuseTooMany(ctx, contact, address);
  const id = ctx.newId();
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
  const codeHash = await hashCode(code, id);

  await inTransaction(ctx, async (ctx) => {
    await lockNames(ctx.db, [contact]);
    await refuseTooMany(ctx, contact, address);
    await ctx.db
      .insertInto("signInCodes")
      .values({
        id,
        contact,
        address,
        codeHash,
        delivery: "sending",
        triesLeft: MAX_TRIES_PER_CODE,
        createdAt: ctx.clock.now(),
      })
      .execute();
  });

  const record = (delivery: "sent" | "failed") =>
    ctx.db.updateTable("signInCodes").set({ delivery }).where("id", "=", id).execute();
  // Sent here and not by a job, which would have to store the code.
  await send(code).catch(async (err: unknown) => {
    ctx.log.error({ err }, "a sign-in code could not be sent");
    await record("failed");
    throw new ApiError(503, "code_not_sent", "We couldn't send a code there. Check it, or try again in a minute.");
  });
  await record("sent");
}

async function refuseTooMany(ctx: Context, contact: string, address: string): Promise<void> {
  const countSince = (column: "contact" | "address", value: string, spanMs: number) =>
    ctx.db
      .selectFrom("signInCodes")
      .select(({ fn }) => fn.countAll<number>().as("count"))
      .where(column, "=", value)
      .$if(column === "contact", (codes) => codes.where("delivery", "<>", "failed"))
      .where("createdAt", ">", after(ctx.clock.now(), -spanMs))
      .$asScalar()
      .$notNull();
  const { today, thisHour, fromAddress } = await ctx.db
    .selectNoFrom([
      countSince("contact", contact, DAY_MS).as("today"),
      countSince("contact", contact, HOUR_MS).as("thisHour"),
      countSince("address", address, HOUR_MS).as("fromAddress"),
    ])
    .executeTakeFirstOrThrow();
  if (today >= MAX_CODES_PER_DAY) throw tooManyCodes("tomorrow");
  if (thisHour >= MAX_CODES_PER_HOUR || fromAddress >= MAX_CODES_PER_ADDRESS_HOUR) throw tooManyCodes("in an hour");
}

/** Uses up the contact's newest code, or refuses with `status`. The demo takes any code. */
export async function redeemCode(ctx: Context, contact: string, typed: string, status: 401 | 422): Promise<void> {
  if (ctx.settings.mode === "demo") return;
  const wrongCode = (message: string) => new ApiError(status, "wrong_code", message, [{ path: "code", message }]);
  const newest = ctx.db
    .selectFrom("signInCodes")
    .select("id")
    .where("contact", "=", contact)
    .where("delivery", "=", "sent")
    .orderBy("id", "desc");
  // The try is spent before the code is compared, so guesses sent at once get no extra tries.
  const issued = await ctx.db
    .updateTable("signInCodes")
    .set((set) => ({ triesLeft: set("triesLeft", "-", 1) }))
    .where("id", "=", newest.limit(1))
    .where("triesLeft", ">", 0)
    .where("isUsed", "=", false)
    .where("createdAt", ">", after(ctx.clock.now(), -CODE_MINUTES * MINUTE_MS))
    .returning(["id", "triesLeft"])
    .executeTakeFirst();
  if (!issued) throw wrongCode("That code no longer works. Ask for a new one.");

  const used = await ctx.db
    .updateTable("signInCodes")
    .set({ isUsed: true })
    .where("id", "=", issued.id)
    .where("isUsed", "=", false)
    .where("codeHash", "=", await hashCode(typed.normalize("NFKC").replace(/\D/g, ""), issued.id))
    .returning("id")
    .executeTakeFirst();
  if (used) return;
  throw wrongCode(`That code isn't right. ${issued.triesLeft > 0 ? "Check it and try again." : "Ask for a new one."}`);
}

export const forgetOldCodes = defineChore("accounts.forget-codes", HOUR_MS, async ({ db, clock }) => {
  await db.deleteFrom("signInCodes").where("createdAt", "<", after(clock.now(), -DAY_MS)).execute();
});
