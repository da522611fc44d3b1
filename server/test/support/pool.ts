import type { PostgresPool } from "kysely";

/** For a server's `pool` option. `hear` gets each statement before it is sent, and may throw instead. */
export const overhearing = (hear: (text: string, parameters: unknown[]) => void) => (pool: PostgresPool) => ({
  end: () => pool.end(),
  async connect() {
    const client = await pool.connect();
    const query = (text: string, parameters: unknown[]) => (hear(text, parameters), client.query(text, parameters));
    return { query, release: client.release.bind(client) } as never;
  },
});
