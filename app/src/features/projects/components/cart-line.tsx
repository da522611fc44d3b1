import { formatCents } from "@peer-rental/core/money";
import type { CartItem, ItemProblemCode } from "@peer-rental/core/projects";
import { describeSpan } from "@peer-rental/core/time";

import { Callout } from "@/components/ui/callout";
import { MoreMenu } from "@/components/ui/overlay/more-menu";
import { askToConfirm } from "@/components/ui/overlay/prompts";
import { FigureRow } from "@/components/ui/rows";
import { Column } from "@/components/ui/stack";
import { Muted } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";

import { useRemoveItem } from "../api/items";
import { ItemLine } from "./item-line";

const CHANGE_LABELS: Partial<Record<ItemProblemCode, string>> = {
  dates_unavailable: "Change dates",
  no_delivery: "Change delivery",
};

export function CartLine({ projectId, item }: { projectId: string; item: CartItem }) {
  const go = useGo();
  const removal = useRemoveItem();
  const change = () => go.navigate("AddToProject", { id: item.listingId, projectId, itemId: item.id });
  const changeLabel = item.problemCode && CHANGE_LABELS[item.problemCode];

  async function remove() {
    const isSure =
      item.quotedPrice === null ||
      (await askToConfirm({
        title: "Remove a quoted item?",
        message: "If you add it again, it is priced at the listing's rates.",
        confirmLabel: "Remove",
        destructive: true,
      }));
    if (isSure) removal.mutate({ params: { id: projectId, itemId: item.id } });
  }

  const choices = [
    { icon: "calendar-edit", label: "Change dates or delivery", onPress: change },
    { icon: "eye-outline", label: "View the listing", onPress: () => go.navigate("Listing", { id: item.listingId }) },
    { icon: "trash-can-outline", label: "Remove", onPress: () => void remove() },
  ];

  return (
    <Column>
      <ItemLine title={item.title} photo={item.photo} trailing={<MoreMenu subject={item.title} choices={choices} />}>
        <Muted>{describeSpan(item)}</Muted>
        {item.deliveryLabel === null && <Muted>Pickup</Muted>}
      </ItemLine>
      <FigureRow label={item.chargedAs} note={item.reason} value={formatCents(item.subtotal)} />
      {item.deliveryLabel !== null && (
        <FigureRow
          label={item.deliveryLabel}
          note={[item.deliveryAddress, item.deliveryZip].filter(Boolean).join(", ")}
          value={formatCents(item.deliveryFee)}
        />
      )}
      {item.problem ? (
        <Callout
          tone="danger"
          message={item.problem}
          action={
            changeLabel
              ? { label: changeLabel, onPress: change }
              : { label: "Remove it", busy: removal.isPending, onPress: () => void remove() }
          }
        />
      ) : null}
    </Column>
  );
}
