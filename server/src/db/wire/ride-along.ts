import { type Expression, sql } from "kysely";

export const RIDE_ALONG = "/* rides along */";
const MARK = sql.raw(RIDE_ALONG);

/**
 * Runs a write whose answer nobody reads. In a transaction on PostgreSQL it is sent in front of the next statement or
 * the commit, which saves a round trip. If it fails, that one throws the error, and the transaction is lost as usual.
 */
export async function rideAlong(write: {
  modifyEnd(mark: Expression<unknown>): { execute(): Promise<unknown> };
}): Promise<void> {
  await write.modifyEnd(MARK).execute();
}
