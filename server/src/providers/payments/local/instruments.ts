import { createHash } from "node:crypto";

import { TEST_TOKENS, type TestToken } from "@peer-rental/core/payments";
import { DAY_MS } from "@peer-rental/core/time";

import { type Clock, after } from "../../../kernel/clock.ts";
import type { Instrument, PaymentsProvider, Saved } from "../provider.ts";
import type { Books } from "./books.ts";

export const isBank = (token: TestToken): boolean => token.startsWith("bank_");

const VERIFYING_TAKES_MS = 2 * DAY_MS;

interface InstrumentRow {
  id: string;
  customerId: string;
  token: TestToken;
  verifiedAt: Date | null;
}

function toInstrument({ id, customerId, token, verifiedAt }: InstrumentRow, now: Date): Instrument {
  const lastFour = String(createHash("sha256").update(id).digest().readUInt32BE() % 10_000).padStart(4, "0");
  return {
    id,
    customerId,
    kind: isBank(token) ? "bank" : "card",
    label: `${isBank(token) ? "Checking" : "Debit card"} ending ${lastFour}`,
    fingerprint: id,
    isWaiting: verifiedAt !== null && verifiedAt > now,
  };
}

type InstrumentCalls = Pick<PaymentsProvider, "listMethods" | "addMethod" | "removeMethod" | "addPayoutAccount">;

export function instrumentCalls(books: Books, clock: Clock, newId: () => string): InstrumentCalls {
  async function save(customerId: string, typed: string, isForPayouts: boolean): Promise<Saved> {
    const token = TEST_TOKENS.find((known) => known === typed.toLowerCase());
    if (!token) return { refusal: `Test mode takes only these: ${TEST_TOKENS.join(", ")}.` };
    if (isForPayouts && !isBank(token)) return { refusal: "Payouts go to a bank account, not to a card." };

    const verifiedAt = token === "bank_unverified" && !isForPayouts ? after(clock.now(), VERIFYING_TAKES_MS) : null;
    const row = { id: `local_${newId()}`, customerId, token, isForPayouts, verifiedAt };
    await books.insertInto("providerInstruments").values(row).execute();
    return { instrument: toInstrument(row, clock.now()) };
  }

  return {
    addMethod: (userId, token) => save(userId, token, false),
    addPayoutAccount: (ownerId, token) => save(ownerId, token, true),
    async listMethods(userId) {
      const rows = await books
        .selectFrom("providerInstruments")
        .selectAll()
        .where((where) => where.and({ customerId: userId, isForPayouts: false, removed: false }))
        .orderBy("id")
        .execute();
      return rows.map((row) => toInstrument(row, clock.now()));
    },
    async removeMethod(instrumentId) {
      await books.updateTable("providerInstruments").set({ removed: true }).where("id", "=", instrumentId).execute();
    },
  };
}
