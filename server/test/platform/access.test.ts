import { randomUUID } from "node:crypto";
import http from "node:http";

import { describe, expect, test } from "vitest";

import { serverForSuite } from "../support/server.ts";

const call = (client, { method, path }) => client.try[method.toLowerCase()](path.replace(/:\w+/g, randomUUID()));
const nameOf = ({ method, path }) => `${method} ${path}`;

describe("serve", () => {
  const server = serverForSuite({ mode: "serve" });

  test("every route refuses a stranger unless it is declared public", async () => {
    const guarded = server.marketplace.endpoints.map(({ route }) => route).filter((route) => route.access !== "public");
    expect(guarded.length).toBeGreaterThan(0);
    for (const route of guarded) {
      for (const client of [server.stranger, server.clientFor("not-a-token")]) {
        expect((await call(client, route)).status, nameOf(route)).toBe(401);
      }
    }
  });

  test("there is no sandbox", async () => {
    const { paths } = await server.stranger.get("/openapi.json");
    expect(Object.keys(paths).filter((path) => path.startsWith("/sandbox"))).toEqual([]);
    expect((await server.stranger.try.post("/sandbox/users", { zip: "78704", admin: true })).status).toBe(404);
  });
});

describe("demo", () => {
  const server = serverForSuite();

  test("every route under /admin refuses a user who is not an admin", async () => {
    const user = await server.user({ owner: true });
    for (const { route } of server.marketplace.endpoints) {
      expect(route.path.startsWith("/admin/"), nameOf(route)).toBe(route.access === "admin");
      if (route.access === "admin") expect((await call(user, route)).status, nameOf(route)).toBe(403);
    }
  });

  test("it answers only to a local Host", async () => {
    const statusFor = (host) =>
      new Promise((resolve) =>
        http.get(`${server.url}/health`, { headers: { host } }, (response) => resolve(response.resume().statusCode)),
      );
    expect(await statusFor("localhost:4000")).toBe(200);
    expect(await statusFor("localhost.example.com")).toBe(403);
  });

  test("a form that another site posts is refused", async () => {
    const headers = { "content-type": "application/x-www-form-urlencoded", "sec-fetch-site": "cross-site" };
    expect((await server.stranger.try.post("/sandbox/users", "zip=78704", headers)).status).toBe(403);
  });

  test("bad input is a 422 at its field", async () => {
    const { status, body } = await server.stranger.try.post("/sandbox/users", { zip: "787" });
    expect(status).toBe(422);
    expect(body.errors).toEqual([{ path: "zip", message: "Enter a five-digit ZIP code, like 78704." }]);
  });

  test("sessions and the clock survive a restart", async () => {
    const user = await server.user({ zip: " 78704-1234 " });
    await server.setClock("2029-01-01T00:00:00Z");
    await server.restart();
    expect(await user.get("/me")).toMatchObject({ id: user.id, zip: "78704", city: "Austin, TX" });
    expect(await server.stranger.get("/health")).toEqual({ mode: "demo", now: "2029-01-01T00:00:00.000Z" });
  });
});
