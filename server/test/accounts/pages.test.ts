import fs from "node:fs";
import path from "node:path";

import { afterAll, expect, test } from "vitest";

import { makeTempFolder, serverForSuite } from "../support/server.ts";

const PAGES_DIR = makeTempFolder();
afterAll(() => fs.rmSync(PAGES_DIR, { recursive: true }));
const server = serverForSuite({
  environment: { PAGES_DIR, MARKETPLACE_NAME: "Tools & <Co>", SUPPORT_CONTACT: "help@example.com" },
});

async function signIn(fields = {}) {
  const { token } = await server.stranger.post("/auth/session", { contact: "a@example.com", code: "any", ...fields });
  return server.clientFor(token);
}

test.each(["terms", "privacy", "help"])(
  "/%s needs no session, names the operator and asks for their review",
  async (name) => {
    const html = await server.stranger.get(`/${name}`);
    for (const words of ["Tools &amp; &lt;Co&gt;", "help@example.com", "has not yet reviewed"])
      expect(html).toContain(words);
    expect(html).not.toContain("{{");
  },
);

test("consent is recorded where a client sends it, and is asked for again when the operator changes the terms", async () => {
  const acceptedAt = async (user) => (await user.get("/me/consent")).acceptedAt;
  expect(await acceptedAt(await signIn())).toBeNull();
  const user = await signIn({ acceptsTerms: true });
  expect(await acceptedAt(user)).toBe(server.ctx.clock.now().toISOString());

  fs.writeFileSync(path.join(PAGES_DIR, "terms.md"), "\ufeff# Our terms\r\n\r\n<script>x</script>");
  expect(await server.stranger.get("/terms")).toContain("<h1>Our terms</h1>\n<p>&lt;script&gt;");
  expect(await acceptedAt(user)).toBeNull();
  await user.put("/me/consent");
  expect(await acceptedAt(user)).not.toBeNull();
});
