import { CamelCasePlugin, type IdentifierNode, PostgresQueryCompiler, type UnknownRow } from "kysely";

/**
 * Names are camelCase in code and snake_case in the database. As a plugin, Kysely's own renaming copies each query's
 * whole tree and each row, which costs more than running most queries, so only its spelling rules are used.
 */
class Naming extends CamelCasePlugin {
  toStored = (name: string) => this.snakeCase(name);
  toCode = (name: string) => this.camelCase(name);
}

const naming = new Naming();

/** What both drivers give when asked for rows as arrays. */
export interface RawResult {
  command?: string;
  rowCount?: number | null;
  fields: { name: string }[];
  rows: unknown[][];
}

/** Makes each row an object whose keys are the columns' names in code. */
export function toResult({ command, rowCount, fields, rows }: RawResult) {
  const keys = fields.map(({ name }) => naming.toCode(name));
  // Copies of one object share a shape, which V8 reads faster than objects that grow key by key.
  const blank: UnknownRow = Object.fromEntries(keys.map((key) => [key, null]));
  function toRow(values: unknown[]) {
    const row = { ...blank };
    keys.forEach((key, index) => (row[key] = values[index]));
    return row;
  }
  return { command, rowCount: rowCount ?? 0, rows: rows.map(toRow) };
}

export class RenamingCompiler extends PostgresQueryCompiler {
  protected override compileUnwrappedIdentifier(node: IdentifierNode): void {
    super.compileUnwrappedIdentifier({ kind: node.kind, name: naming.toStored(node.name) });
  }
}
