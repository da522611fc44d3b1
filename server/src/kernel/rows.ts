export const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

export function firstOf<Row>([first]: Row[], missing: () => Error): Row {
  if (!first) throw missing();
  return first;
}

/** Gives a lookup of the rows that have each value of `column`, in their order. */
export function lookupBy<Row, Column extends keyof Row>(column: Column, rows: Row[]): (value: Row[Column]) => Row[] {
  const groups = new Map<Row[Column], Row[]>();
  for (const row of rows) {
    const group = groups.get(row[column]);
    if (group) group.push(row);
    else groups.set(row[column], [row]);
  }
  return (value) => groups.get(value) ?? [];
}
