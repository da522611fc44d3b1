import type { PostgresPool, PostgresPoolClient, UnknownRow } from "kysely";
import type pg from "pg";
import { prepareValue } from "pg/lib/utils.js";

import { renameColumns } from "../naming.ts";
import { type Answer, type Call, type Statement, roundTrip } from "./round-trip.ts";

/** A statement's text varies with the length of its lists, so a connection that has prepared this many is replaced. */
export const MAX_STATEMENTS = 500;
/** A statement with more is a bulk write or a long list, which is unlikely to come again at the same length. */
const MAX_KEPT_PARAMETERS = 100;
/** What PostgreSQL answers once a migration, run by a newer process, has changed the columns that a statement gives. */
const STALE_STATEMENT = "0A000";
const NO_ANSWER: Answer = { command: "", rowCount: 0, rows: [] };

/** Prepares each statement once, so that PostgreSQL need not parse and plan it again, and saves round trips. */
class Connection {
  private readonly statements = new Map<string, Statement>();
  private prepared = 0;
  private isStale = false;
  private isInTransaction = false;
  /** A transaction's `begin`, and writes that ride along, until there is something to send them with. */
  private readonly waiting: Call[] = [];
  private nextTrip: Promise<Answer[]> | undefined;

  constructor(private readonly client: pg.PoolClient) {}

  async query(text: string, parameters: unknown[]): Promise<unknown> {
    const isEnd = text === "commit" || text === "rollback";
    if (parameters.length === 0 && text !== "begin" && !isEnd) {
      // Such a text may hold several statements, which can't be prepared.
      if (this.waiting.length > 0) await (this.nextTrip ??= this.sendSoon());
      const { rows = [], ...result } = await this.client.query<UnknownRow>(text);
      return { ...result, rows: renameColumns(rows) };
    }

    const values = parameters.map((parameter) => prepareValue(parameter));
    const count = this.waiting.push({
      values,
      statement: this.statementFor(text, values.length <= MAX_KEPT_PARAMETERS),
    });
    this.isInTransaction ||= text === "begin";
    if (text === "begin") return NO_ANSWER;

    const answers = await (this.nextTrip ??= this.sendSoon());
    if (isEnd) this.isInTransaction = false;
    return answers[count - 1];
  }

  release(isBroken?: boolean): void {
    this.client.release(isBroken || this.isInTransaction || this.isStale || this.prepared >= MAX_STATEMENTS);
  }

  private statementFor(text: string, isKept: boolean): Statement {
    const known = this.statements.get(text);
    if (known) return known;
    const statement = { text, name: isKept ? `s${this.prepared++}` : "", isParsed: false, columns: [], blankRow: {} };
    if (isKept) this.statements.set(text, statement);
    return statement;
  }

  /** Waits until every branch of the caller's work has had the chance to add a statement. */
  private async sendSoon(): Promise<Answer[]> {
    await new Promise((resolve) => process.nextTick(resolve));
    this.nextTrip = undefined;
    return this.sendWaiting();
  }

  private async sendWaiting(): Promise<Answer[]> {
    const calls = this.waiting.splice(0);
    const unparsed = calls.filter(({ statement }) => !statement.isParsed);
    try {
      return await roundTrip(this.client, calls);
    } catch (error) {
      // Some may have been skipped, so all are prepared afresh under new names.
      for (const { statement } of unparsed) this.statements.delete(statement.text);
      this.isStale ||= (error as pg.DatabaseError).code === STALE_STATEMENT;
      throw error;
    }
  }
}

export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const connections = new WeakMap<pg.PoolClient, Connection>();
  return {
    async connect() {
      const client = await pool.connect();
      const connection = connections.get(client) ?? new Connection(client);
      connections.set(client, connection);
      return connection as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
