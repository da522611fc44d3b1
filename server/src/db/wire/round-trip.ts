import type pg from "pg";

import { toCode } from "../naming.ts";

type Row = Record<string, unknown>;

/** What one connection knows of a statement. */
export interface Statement {
  text: string;
  /** Empty for one that is not kept. */
  name: string;
  isParsed: boolean;
  columns: { name: string; parse: (text: string) => unknown }[];
  blankRow: Row;
}

export interface Call {
  statement: Statement;
  values: (string | Buffer | null)[];
}

export interface Answer {
  command: string;
  rowCount: number;
  rows: Row[];
}

/**
 * Sends statements in one packet and gives their answers. After an error PostgreSQL skips the rest. It plugs
 * into pg as `pg-cursor` does; unlike pg's own query, it asks for a statement's columns only the first time.
 */
class RoundTrip implements pg.Submittable {
  private rows: Row[] = [];
  private readonly answers: Answer[] = [];

  constructor(
    private readonly client: pg.ClientBase,
    private readonly calls: Call[],
    private readonly resolve: (answers: Answer[]) => void,
    readonly handleError: (error: Error) => void,
  ) {}

  private get statement(): Statement {
    return (this.calls[this.answers.length] as Call).statement;
  }

  submit(wire: pg.Connection): void {
    wire.stream.cork();
    for (const { statement, values } of this.calls) {
      const { name, text, isParsed } = statement;
      if (!isParsed) wire.parse({ name, text, types: [] }, true);
      wire.bind({ statement: name, values }, true);
      if (!isParsed) wire.describe({ type: "P" }, true);
      wire.execute(null, true);
      statement.isParsed = true;
    }
    wire.sync();
    wire.stream.uncork();
  }

  handleRowDescription({ fields }: { fields: pg.FieldDef[] }): void {
    this.statement.columns = fields.map(({ name, dataTypeID }) => ({
      name: toCode(name),
      parse: this.client.getTypeParser(dataTypeID) as (text: string) => unknown,
    }));
    this.statement.blankRow = Object.fromEntries(this.statement.columns.map(({ name }) => [name, null]));
  }

  handleDataRow({ fields }: { fields: (string | null)[] }): void {
    const row = { ...this.statement.blankRow };
    this.statement.columns.forEach(({ name, parse }, index) => {
      const text = fields[index];
      row[name] = typeof text === "string" ? parse(text) : null;
    });
    this.rows.push(row);
  }

  /** The tag is like `UPDATE 2`, `INSERT 0 2` or `COMMIT`. */
  handleCommandComplete({ text: tag }: { text: string }): void {
    const words = tag.split(" ");
    this.answers.push({ command: words[0] ?? "", rowCount: Number(words.at(-1)) || 0, rows: this.rows });
    this.rows = [];
  }

  handleReadyForQuery(): void {
    this.resolve(this.answers);
  }
}

export const roundTrip = (client: pg.ClientBase, calls: Call[]): Promise<Answer[]> =>
  new Promise((resolve, reject) => void client.query(new RoundTrip(client, calls, resolve, reject)));
