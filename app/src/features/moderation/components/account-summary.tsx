import type { AccountRecord } from "@peer-rental/core/moderation";

import { Tag } from "@/components/ui/tag";
import { AccountFace } from "@/features/accounts/components/account-face";

export const AccountSummary = ({ account }: { account: AccountRecord }) => (
  <AccountFace user={account}>
    {account.standing === "suspended" && <Tag tone="danger" label="Suspended" />}
    {account.standing === "deleted" && <Tag tone="neutral" label="Deleted" />}
  </AccountFace>
);
