import type { Generated } from "kysely";

import type { TabName } from "@peer-rental/core/links";

declare module "../../db/schema.ts" {
  interface Tables {
    notices: {
      id: string;
      userId: string;
      tab: TabName;
      title: string;
      body: string;
      link: string;
      /** Its tab has been opened since it arrived. */
      seen: Generated<boolean>;
      read: Generated<boolean>;
      createdAt: Date;
    };
  }
}
