import { extractText } from "unpdf";
import { expect, test } from "vitest";

import type { Mail } from "../../src/providers/mail/index.ts";
import { sceneForSuite } from "./scene.ts";

const mails: Mail[] = [];
const { server, rental, goTo } = sceneForSuite({
  environment: { MARKETPLACE_NAME: "Sample Sheds" },
  providers: () => ({ mail: { send: async (mail) => void mails.push(mail) } }),
});

const textOf = async (pdf: Buffer) => (await extractText(new Uint8Array(pdf), { mergePages: true })).text;

test("the PDF names the marketplace, both sides, the item, the dates and whom it is made out to", async () => {
  const { owner, renter, path } = await rental({ stage: "approved", listing: { title: "Прицеп 5×8" } });
  await renter.patch("/me", { displayName: "王小明" });
  await owner.patch("/me", { displayName: "Zoë Nguyễn" });
  await renter.put(`${path}/receipt/bill-to`, { billTo: "Sample Ltd\r\nPO 77" });
  expect((await owner.try.put(`${path}/receipt/bill-to`, { billTo: "Me" })).status).toBe(403);

  const { headers, body } = await renter.try.get(`${path}/receipt.pdf`);
  expect(headers.get("content-type")).toBe("application/pdf");
  const text = await textOf(body);
  for (const part of [
    "Sample Sheds",
    "Test mode",
    "王小明",
    "Zoë Nguyễn",
    "Прицеп 5×8",
    "May 9, 2027",
    "PO 77",
    "$141.60",
  ]) {
    expect(text).toContain(part);
  }
  const ownersText = await textOf(await owner.get(`${path}/receipt.pdf`));
  expect(ownersText).toContain("You will earn $120.00");
  expect(ownersText).not.toContain("Sample Ltd");
});

test("each side is mailed its own receipt at completion", async () => {
  const { owner, renter } = await rental({ stage: "returned" });
  for (const [user, contact] of [
    [owner, "owner@example.com"],
    [renter, "renter@example.com"],
  ] as const) {
    await server.ctx.db.updateTable("users").set({ contact }).where("id", "=", user.id).execute();
  }
  await goTo(3);
  const receipts = mails.filter(({ attachments }) => attachments);
  const textTo = (to: string) => textOf(receipts.find((mail) => mail.to === to).attachments[0].content);
  expect(receipts).toHaveLength(2);
  expect(await textTo("renter@example.com")).toContain("You paid $141.60");
  expect(await textTo("owner@example.com")).toContain("You earned $120.00");
});
