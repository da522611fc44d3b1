import { countOf } from "@peer-rental/core/text";

import { LinkRow } from "@/components/ui/rows";
import { useGo } from "@/hooks/use-go";

import { useQuotes } from "../api/quotes";
import { isAskedOfMe } from "./quote-head";

export function QuotesReminder() {
  const go = useGo();
  const waiting = useQuotes().data?.filter((quote) => quote.status === "requested" && isAskedOfMe(quote)) ?? [];
  if (waiting.length === 0) return null;
  return (
    <LinkRow
      icon="file-document-edit-outline"
      label={`Answer ${countOf(waiting.length, "quote request")}`}
      onPress={() => go.navigate("Quotes")}
    />
  );
}
