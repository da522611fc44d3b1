import type { PostgresPool } from "kysely";

/** For a server's `pool` option. `hear` gets each statement before it is sent, and may delay it or throw instead. */
export const overhearing = (hear: (text: string, parameters: unknown[]) => unknown) => (pool: PostgresPool) => ({
  end: () => pool.end(),
  async connect() {
    const client = await pool.connect();
    async function query(text: string, parameters: unknown[]) {
      await hear(text, parameters);
      return client.query(text, parameters);
    }
    return { query, release: client.release.bind(client) } as never;
  },
});
