import { newSecret } from "../kernel/secrets.ts";
import type { Db } from "./schema.ts";

/** Small facts about the installation itself, such as its mode and where the demo's clock stands. */
export async function readState(db: Db, key: string): Promise<string | undefined> {
  const row = await db.selectFrom("appState").select("value").where("key", "=", key).executeTakeFirst();
  return row?.value;
}

export async function writeState(db: Db, key: string, value: string): Promise<void> {
  await db
    .insertInto("appState")
    .values({ key, value })
    .onConflict((conflict) => conflict.column("key").doUpdateSet({ value }))
    .execute();
}

/** Stores `value` unless the key has one already, and gives the stored value. */
export async function writeStateOnce(db: Db, key: string, value: string): Promise<string> {
  const row = await db
    .insertInto("appState")
    .values({ key, value })
    .onConflict((conflict) => conflict.column("key").doUpdateSet({ key }))
    .returning("value")
    .executeTakeFirstOrThrow();
  return row.value;
}

/** A secret that is made on first use, and is the same from then on in every process. */
export const installationSecret = async (db: Db, key: string): Promise<string> =>
  (await readState(db, key)) ?? writeStateOnce(db, key, newSecret());
