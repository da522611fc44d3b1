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
import { describeInstant } from "@/utils/instants";

import { useRemoveItem } from "../api/items";
import { describeDestination, describeHandover } from "../labels";
import { IdCheckNotice } from "./id-check-notice";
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
        message:
          "The quote is for all of its items together. Without this one, the others are priced at the listings' rates.",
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
        <Muted>{describeHandover(item)}</Muted>
      </ItemLine>
      <FigureRow
        label={item.chargedAs}
        note={item.quotedUntil ? `Holds until ${describeInstant(item.quotedUntil)}` : item.reason}
        value={formatCents(item.subtotal)}
      />
      {item.deliveryLabel !== null && (
        <FigureRow label={item.deliveryLabel} note={describeDestination(item)} value={formatCents(item.deliveryFee)} />
      )}
      {item.warning ? <Callout tone="warning" message={item.warning} /> : null}
      {item.problemCode === "id_required" ? (
        <IdCheckNotice />
      ) : item.problem ? (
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
