import { expect, test } from "vitest";

import { serverForSuite } from "../support/server.ts";
import { listOperations, schemasOf } from "./api-document.ts";
import { formsOf } from "./bad-values.ts";

const server = serverForSuite();

test("no PATCH has a default, which would overwrite a field that was left out", async () => {
  const fields = (await listOperations(server))
    .filter(([route]) => route.startsWith("PATCH"))
    .flatMap(([route, operation]) =>
      formsOf(schemasOf(operation).schemas.body).flatMap(({ properties }) =>
        Object.entries<object>(properties).map(([name, schema]) => ({ field: `${route} ${name}`, schema })),
      ),
    );
  expect(fields.length).toBeGreaterThan(30);
  expect(fields.filter(({ schema }) => "default" in schema)).toEqual([]);
});
