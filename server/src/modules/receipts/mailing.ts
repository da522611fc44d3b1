import { appLink } from "@peer-rental/core/links";

import type { Job } from "../../jobs/job.ts";
import { MAIL_RECEIPT, showBooking } from "../bookings/index.ts";
import { GIVE_UP_AFTER_MS, sendMail, wantedAt } from "../notices/index.ts";
import { printReceipt } from "./printing.ts";

export const mailReceipt: Job = {
  ...MAIL_RECEIPT,
  isSlow: true,
  async run(ctx, subject) {
    const [id = "", userId = ""] = subject.split("/");
    const to = await wantedAt(ctx, userId, "email", "update");
    if (!to) return;
    const booking = await showBooking(ctx, id, { id: userId });
    const completion = booking.timeline.find(({ kind }) => kind === "completed");
    if (!completion || Date.parse(booking.now) - Date.parse(completion.at) > GIVE_UP_AFTER_MS) return;

    const { printed, ...file } = await printReceipt(ctx, booking, userId);
    await sendMail(ctx, to, {
      userId,
      title: printed.title,
      body: `The rental is over, and your receipt is attached. ${printed.total.label} ${printed.total.value}.`,
      link: appLink("Bookings", "Receipt", { id }),
      attachments: [{ ...file, contentType: "application/pdf" }],
    });
  },
};
