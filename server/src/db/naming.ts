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
export const { toCode } = naming;

export function renameColumns(rows: UnknownRow[]): UnknownRow[] {
  const columns = Object.keys(rows[0] ?? {}).map((name) => ({ name, key: toCode(name) }));
  const blank = Object.fromEntries(columns.map(({ key }) => [key, null]));
  return rows.map((stored) => {
    const row: UnknownRow = { ...blank };
    for (const { name, key } of columns) row[key] = stored[name];
    return row;
  });
}

export class RenamingCompiler extends PostgresQueryCompiler {
  protected override compileUnwrappedIdentifier(node: IdentifierNode): void {
    super.compileUnwrappedIdentifier({ kind: node.kind, name: naming.toStored(node.name) });
  }
}
