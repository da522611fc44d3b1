import type { Generated } from "kysely";

import type { Channel } from "@peer-rental/core/accounts";
import type { TabName } from "@peer-rental/core/links";
import type { NoticeKind } from "@peer-rental/core/notices";

declare module "../../db/schema.ts" {
  interface Tables {
    notices: {
      id: string;
      userId: string;
      tab: TabName;
      kind: NoticeKind;
      /** The person whose name is in its text. It is removed with their account. */
      namedId: string | null;
      title: string;
      body: string;
      link: string;
      /** Its tab has been opened since it arrived. */
      seen: Generated<boolean>;
      read: Generated<boolean>;
      createdAt: Date;
    };
    /** Only what the user has chosen. The rest follows the defaults. */
    noticeChoices: { userId: string; channel: Channel; kind: NoticeKind; isOn: boolean };
  }
}
