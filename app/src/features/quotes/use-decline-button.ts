import type { Quote } from "@peer-rental/core/quotes";

import { askToConfirm } from "@/components/ui/overlay/prompts";
import type { PillButtonProps } from "@/components/ui/pill-button";

import { useDeclineQuote } from "./api/quotes";
import { isAskedOfMe } from "./components/quote-head";

/** Whoever spoke last withdraws, and the other declines. */
export function useDeclineButton(quote: Quote): PillButtonProps {
  const decline = useDeclineQuote();
  const label = isAskedOfMe(quote) === (quote.status === "sent") ? "Withdraw" : "Decline";
  const subject = quote.status === "sent" ? "quote" : "request";

  async function confirm() {
    const isSure = await askToConfirm({
      title: `${label} this ${subject}?`,
      message: `${quote.other.displayName} will be told, and it can't be reopened.`,
      confirmLabel: `${label} ${subject}`,
      destructive: true,
    });
    if (isSure) decline.mutate({ params: { id: quote.id } });
  }
  return { label, busy: decline.isPending, onPress: () => void confirm() };
}
