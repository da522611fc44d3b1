/** True where PostgreSQL refused a write because of the named constraint. */
export const broke = (error: unknown, constraint: string): boolean =>
  error instanceof Error && "constraint" in error && error.constraint === constraint;
