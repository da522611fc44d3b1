import type { Job } from "../../jobs/job.ts";
import { readUser } from "../accounts/index.ts";
import { MAIL_RECEIPT } from "../bookings/index.ts";
import { printReceipt } from "./printing.ts";

export const mailReceipt: Job = {
  ...MAIL_RECEIPT,
  isSlow: true,
  async run(ctx, subject) {
    const [bookingId = "", id = ""] = subject.split("/");
    const { contact } = await readUser(ctx, id);
    if (!contact?.includes("@")) return;
    const { printed, ...file } = await printReceipt(ctx, bookingId, { id });
    await ctx.providers.mail?.send({
      to: contact,
      subject: printed.title,
      text: `The rental is complete, and your receipt is attached. ${printed.total.label} ${printed.total.value}.`,
      attachments: [{ ...file, contentType: "application/pdf" }],
    });
  },
};
