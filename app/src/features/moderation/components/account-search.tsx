import type { ReactNode } from "react";

import { MAX_ACCOUNT_SEARCH_LENGTH } from "@peer-rental/core/moderation";
import { parseReference } from "@peer-rental/core/text";

import { PagedList } from "@/components/screens/paged-list";
import { HeaderShelf } from "@/components/screens/screen";
import { SearchPill } from "@/components/ui/search-pill";
import { TintedCard } from "@/components/ui/tinted-card";
import { useGo } from "@/hooks/use-go";
import { useSearchText } from "@/hooks/use-search-text";

import { useAccountSearch } from "../api/accounts";
import { AccountSummary } from "./account-summary";

function Accounts({ q }: { q: string }) {
  const go = useGo();
  return (
    <PagedList
      query={useAccountSearch(q)}
      empty={{
        icon: "account-search-outline",
        title: "Nobody matches",
        message: "Try the start of their name or email, their whole phone number, or the reference on a receipt.",
      }}
      renderItem={(account) => (
        <TintedCard onPress={() => go.push("AdminUser", { id: account.id })}>
          <AccountSummary account={account} />
        </TintedCard>
      )}
    />
  );
}

export function AccountSearch({ renderBookings }: { renderBookings: (reference: string) => ReactNode }) {
  const { text, setText, q = "" } = useSearchText(MAX_ACCOUNT_SEARCH_LENGTH);
  const reference = parseReference(q);
  return (
    <>
      <HeaderShelf>
        <SearchPill label="Name, email, phone or reference" value={text} onChange={setText} />
      </HeaderShelf>
      {reference ? renderBookings(reference) : <Accounts q={q} />}
    </>
  );
}
