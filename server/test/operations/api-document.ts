import type { TestServer } from "../support/server.ts";

/** Every operation in the server's API document, with its route written as "POST /listings/:id/blocks". */
export async function listOperations(server: TestServer) {
  const { paths } = await server.stranger.get("/openapi.json");
  return Object.entries<any>(paths).flatMap(([path, methods]) =>
    Object.entries<any>(methods).map(
      ([method, operation]) => [`${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ":$1")}`, operation] as const,
    ),
  );
}

export function schemasOf({ parameters = [], requestBody }) {
  const schemas: Record<string, any> = {};
  for (const { in: part, name, required, schema } of parameters) {
    schemas[part] ??= { type: "object", properties: {}, required: [] };
    schemas[part].properties[name] = schema;
    if (required) schemas[part].required.push(name);
  }
  const [[type, content] = []] = Object.entries<any>(requestBody?.content ?? {});
  return { type, schemas: { ...schemas, ...(content && { body: content.schema }) } };
}
