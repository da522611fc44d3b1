import { Text } from "react-native-paper";

import { formatPrice } from "@peer-rental/core/money";
import type { OutsideRental } from "@peer-rental/core/outside-rentals";
import { dateOf, describeWhen } from "@peer-rental/core/time";

import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { MoreMenu } from "@/components/ui/overlay/more-menu";
import { askToConfirm } from "@/components/ui/overlay/prompts";
import { FactRow } from "@/components/ui/rows";
import { Fill, Row } from "@/components/ui/stack";
import { Tag } from "@/components/ui/tag";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted, ProblemText } from "@/components/ui/typography";
import { MoveUnit } from "@/features/calendar/components/move-unit";
import { STAGE_LABELS, nameItem } from "@/features/calendar/labels";
import { useGo } from "@/hooks/use-go";
import { messageOf } from "@/lib/api-client";
import { describeInstant } from "@/utils/instants";

import { useMarkOutsideRental, useOutsideRental, useRemoveOutsideRental } from "../api/rentals";
import { NotCovered } from "./not-covered";

const TONES = { reserved: "info", out: "success", overdue: "danger", returned: "neutral" } as const;

function Detail({ rental }: { rental: OutsideRental }) {
  const { id, name, phone, note, paid, stage, unitName, handedOverAt, returnedAt } = rental;
  const go = useGo();
  const mark = useMarkOutsideRental(stage === "reserved" ? "handover" : "return");
  const removal = useRemoveOutsideRental();
  const params = { id };

  async function remove() {
    const message = returnedAt ? "It will be gone from your records." : "Its dates will be free to book.";
    if (await askToConfirm({ title: `Delete ${name}'s rental?`, message, confirmLabel: "Delete", destructive: true })) {
      removal.mutate({ params }, { onSuccess: () => go.goBack() });
    }
  }
  const showOnCalendar = () => go.push("Calendar", { id: rental.listingId, date: dateOf(rental.start) });

  return (
    <>
      <ScrollBody>
        <TintedCard>
          <Row>
            <Fill>
              <Tag tone={TONES[stage]} label={STAGE_LABELS[stage]} />
            </Fill>
            <MoreMenu
              subject={name}
              choices={[
                { icon: "calendar-month-outline", label: "Show on the calendar", onPress: showOnCalendar },
                ...(handedOverAt && !returnedAt
                  ? []
                  : [{ icon: "delete-outline", label: "Delete", onPress: () => void remove() }]),
              ]}
            />
          </Row>
          <Text variant="titleLarge">{name}</Text>
          <FactRow icon="toolbox-outline">{nameItem(rental.title, unitName)}</FactRow>
          <FactRow icon="arrow-top-right">
            {handedOverAt ? `Went out ${describeInstant(handedOverAt)}` : `Pickup ${describeWhen(rental.pickup)}`}
          </FactRow>
          <FactRow icon="arrow-bottom-left">
            {returnedAt ? `Came back ${describeInstant(returnedAt)}` : `Due back ${describeWhen(rental.due)}`}
          </FactRow>
          {phone ? <FactRow icon="phone-outline">{phone}</FactRow> : null}
          {paid !== null && <FactRow icon="cash">Paid you {formatPrice(paid)}</FactRow>}
          {note ? <Muted>{note}</Muted> : null}
          {stage === "reserved" && unitName ? <MoveUnit rentalId={id} unitName={unitName} /> : null}
        </TintedCard>
        <NotCovered />
      </ScrollBody>
      <ActionBar
        secondary={{ label: "Edit", onPress: () => go.navigate("OutsideRentalEditor", params) }}
        primary={
          returnedAt
            ? undefined
            : {
                label: handedOverAt ? "Mark back" : "Mark out",
                busy: mark.isPending,
                onPress: () => mark.mutate({ params }),
              }
        }
      >
        {mark.error && <ProblemText>{messageOf(mark.error)}</ProblemText>}
      </ActionBar>
    </>
  );
}

export const OutsideRentalDetail = ({ id }: { id: string }) => (
  <Loaded query={useOutsideRental(id)}>{(rental) => <Detail rental={rental} />}</Loaded>
);
