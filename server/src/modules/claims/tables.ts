import type { Claim } from "@peer-rental/core/claims";

export interface ClaimRow extends Pick<
  Claim,
  "id" | "bookingId" | "status" | "amount" | "description" | "photos" | "answer" | "answerPhotos" | "decision"
> {
  createdAt: Date;
}

declare module "../../db/schema.ts" {
  interface Tables {
    claims: ClaimRow;
  }
}
