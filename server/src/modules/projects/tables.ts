import type { Cents } from "@peer-rental/core/money";

export interface ProjectRow {
  id: string;
  renterId: string;
  name: string;
  createdAt: Date;
}

export interface ItemRow {
  id: string;
  projectId: string;
  listingId: string;
  start: string;
  end: string;
  deliveryLabel: string | null;
  deliveryZip: string | null;
  deliveryAddress: string | null;
  quotedPrice: Cents | null;
}

declare module "../../db/schema.ts" {
  interface Tables {
    projects: ProjectRow;
    projectItems: ItemRow;
  }
}
