import type { ExtraCharge } from "@peer-rental/core/bookings";

import type { Context } from "../../kernel/context.ts";

export interface ChargeRow extends Omit<ExtraCharge, "answerBy"> {
  /** Its capture. Where that was refused, this is the debt's id too. */
  chargeId: string | null;
  answerBy: Date;
}

declare module "../../db/schema.ts" {
  interface Tables {
    extraCharges: ChargeRow;
  }
}

export const toCharge = (row: ChargeRow): ExtraCharge => ({ ...row, answerBy: row.answerBy.toISOString() });

/** A booking has one at a time. */
export const chargeBeingPaid = ({ charges }: { charges: ChargeRow[] }): ChargeRow | undefined =>
  charges.find(({ status }) => status === "confirming");

export async function saveCharge(ctx: Context, charge: ChargeRow, fields: Partial<ChargeRow>): Promise<void> {
  Object.assign(charge, fields);
  await ctx.db.updateTable("extraCharges").set(fields).where("id", "=", charge.id).execute();
}
