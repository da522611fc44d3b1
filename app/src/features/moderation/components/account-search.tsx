import { useState } from "react";

import { useDebounce } from "use-debounce";

import { PagedList } from "@/components/screens/paged-list";
import { HeaderShelf } from "@/components/screens/screen";
import { SearchPill } from "@/components/ui/search-pill";
import { TintedCard } from "@/components/ui/tinted-card";
import { useGo } from "@/hooks/use-go";

import { useAccountSearch } from "../api/search-accounts";
import { AccountSummary } from "./account-summary";

export function AccountSearch() {
  const go = useGo();
  const [text, setText] = useState("");
  const [settledText] = useDebounce(text, 300);
  return (
    <>
      <HeaderShelf>
        <SearchPill label="Name, email or phone" value={text} onChange={setText} />
      </HeaderShelf>
      <PagedList
        query={useAccountSearch(settledText)}
        empty={{
          icon: "account-search-outline",
          title: "Nobody matches",
          message: "Try the start of their name or email, or their whole phone number.",
        }}
        renderItem={(account) => (
          <TintedCard onPress={() => go.push("AdminUser", { id: account.id })}>
            <AccountSummary account={account} />
          </TintedCard>
        )}
      />
    </>
  );
}
