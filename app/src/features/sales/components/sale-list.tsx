import { appLink } from "@peer-rental/core/links";

import { PagedList } from "@/components/screens/paged-list";
import { useGo, useOpenLink } from "@/hooks/use-go";

import { useSales } from "../api/sales";
import { SaleCard } from "./sale-card";

export function SaleList() {
  const go = useGo();
  const openLink = useOpenLink();
  return (
    <PagedList
      query={useSales()}
      renderItem={(sale) => <SaleCard sale={sale} onPress={() => go.navigate("Sale", { id: sale.id })} />}
      empty={{
        icon: "tag-outline",
        title: "No purchases or sales yet",
        message: "Some listings are for sale as well as for rent.",
        action: { label: "Find equipment", onPress: () => openLink(appLink("Explore")) },
      }}
    />
  );
}
