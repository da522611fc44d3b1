import { type Expression, sql } from "kysely";

export const RIDE_ALONG = "/* rides along */";
export const RIDING_ALONG = sql.raw(RIDE_ALONG);

/**
 * Marks a statement whose answer nobody reads. In a transaction on PostgreSQL it is sent in front of the next statement
 * or the commit, which saves a round trip. If it fails, that one throws the error, and the transaction is lost as usual.
 */
export const rideAlong = <Marked>(write: { modifyEnd(mark: Expression<unknown>): Marked }): Marked =>
  write.modifyEnd(RIDING_ALONG);
