import {
  CamelCasePlugin,
  type IdentifierNode,
  type PluginTransformQueryArgs,
  type PluginTransformResultArgs,
  PostgresQueryCompiler,
  type UnknownRow,
} from "kysely";

/**
 * Names are camelCase in code and snake_case in the database. Kysely's plugin copies a query's whole tree to rename
 * them, which costs more than running most queries, so here they are renamed as the SQL is written out.
 */
class Naming extends CamelCasePlugin {
  override transformQuery = ({ node }: PluginTransformQueryArgs) => node;

  override transformResult({ result }: PluginTransformResultArgs) {
    const columns = Object.keys(result.rows[0] ?? {}).map((name) => ({ name, key: this.camelCase(name) }));
    const blank = Object.fromEntries(columns.map(({ key }) => [key, null]));
    const rows = result.rows.map((stored) => {
      const row: UnknownRow = { ...blank };
      for (const { name, key } of columns) row[key] = stored[name];
      return row;
    });
    return Promise.resolve({ ...result, rows });
  }

  toStored = (name: string) => this.snakeCase(name);
}

export const naming = new Naming();

export class RenamingCompiler extends PostgresQueryCompiler {
  protected override compileUnwrappedIdentifier(node: IdentifierNode): void {
    super.compileUnwrappedIdentifier({ kind: node.kind, name: naming.toStored(node.name) });
  }
}
