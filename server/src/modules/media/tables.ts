import type { Generated } from "kysely";

interface PhotosTable {
  id: string;
  uploaderId: string;
  isAttached: Generated<boolean>;
  isPublic: Generated<boolean>;
  isForStaff: Generated<boolean>;
  isPersonal: Generated<boolean>;
  viewerIds: Generated<string[]>;
  /** Of both stored sizes. */
  bytes: Generated<number>;
  createdAt: Date;
}

declare module "../../db/schema.ts" {
  interface Tables {
    photos: PhotosTable;
  }
}
