import type { RentalStage } from "@peer-rental/core/calendar";

export const STAGE_LABELS: Record<RentalStage, string> = {
  reserved: "Booked",
  out: "With the renter",
  overdue: "Overdue",
  returned: "Returned",
};

/** `Utility trailer · #3`, or just the title for a listing of one item. */
export const nameItem = (title: string, unitName?: string | null): string =>
  unitName ? `${title} · ${unitName}` : title;
