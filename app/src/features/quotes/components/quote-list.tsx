import { appLink } from "@peer-rental/core/links";
import { formatCents } from "@peer-rental/core/money";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { PagedList } from "@/components/screens/paged-list";
import { FigureRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { useGo, useOpenLink } from "@/hooks/use-go";

import { useQuotes } from "../api/quotes";
import { QuoteHead } from "./quote-head";

export function QuoteList() {
  const go = useGo();
  const openLink = useOpenLink();
  return (
    <PagedList
      query={useQuotes()}
      skeleton={<CardSkeletons lines={4} />}
      renderItem={(quote) => (
        <TintedCard onPress={() => go.navigate("Quote", { id: quote.id })}>
          <QuoteHead brief quote={quote} />
          {quote.total > 0 && <FigureRow strong label="Before fees" value={formatCents(quote.total)} />}
        </TintedCard>
      )}
      empty={{
        icon: "file-document-edit-outline",
        title: "No quotes yet",
        message:
          "To have a whole project priced, open an owner's profile from a listing. Requests sent to you show here too.",
        action: { label: "Find an owner", onPress: () => openLink(appLink("Explore")) },
      }}
    />
  );
}
