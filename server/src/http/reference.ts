import swagger from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

import manifest from "../../../package.json" with { type: "json" };

/** Call this before mounting the routes, because the plugin collects each route as it is added. */
export async function serveReference(http: FastifyInstance): Promise<void> {
  await http.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Peer Peer Equipment Rental", version: manifest.version },
      components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });
  await http.register(swaggerUi, { routePrefix: "/docs" });
  http.get("/openapi.json", { schema: { hide: true } }, () => http.swagger());
}
