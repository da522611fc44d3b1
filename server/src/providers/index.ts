import type { FeedFetcher } from "./feeds/index.ts";
import type { Mailer } from "./mail/index.ts";
import type { AssistantModel } from "./model/index.ts";
import type { PaymentsProvider } from "./payments/index.ts";
import type { SmsGateway } from "./sms/index.ts";

/** Everything outside this process. A null is one that the operator has not set up. */
export interface Providers {
  payments: PaymentsProvider;
  feeds: FeedFetcher;
  mail: Mailer | null;
  sms: SmsGateway | null;
  model: AssistantModel | null;
  /** Writes a line for the operator, apart from the log. */
  terminal: (line: string) => void;
}
