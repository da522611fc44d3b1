import { Text } from "react-native-paper";

import type { ServiceRecord } from "@peer-rental/core/service";
import { dateOf, describeSpan, wall } from "@peer-rental/core/time";

import { ButtonPair } from "@/components/ui/action-bar";
import { MoreMenu } from "@/components/ui/overlay/more-menu";
import { askToConfirm } from "@/components/ui/overlay/prompts";
import { FactRow } from "@/components/ui/rows";
import { Fill, Row } from "@/components/ui/stack";
import { Tag } from "@/components/ui/tag";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { nameItem } from "@/features/calendar/labels";
import { useGo } from "@/hooks/use-go";
import { describeDay } from "@/utils/instants";

import { useFinishRecord, useRemoveRecord } from "../api/records";

const STATUS_TAGS = {
  scheduled: { label: "Scheduled", tone: "info" },
  due: { label: "Due now", tone: "warning" },
  overdue: { label: "Overdue", tone: "danger" },
  done: { label: "Done", tone: "success" },
} as const;

export function RecordCard({ record, onEdit }: { record: ServiceRecord; onEdit: () => void }) {
  const { id, listingId, listingTitle, title, start, notes, status, doneAt } = record;
  const go = useGo();
  const finish = useFinishRecord();
  const removal = useRemoveRecord();

  async function markDone() {
    const question = {
      title: "Done already?",
      message: `${describeSpan(record)} will be free to book.`,
      confirmLabel: "Mark done",
    };
    if (status !== "scheduled" || (await askToConfirm(question))) finish.mutate({ params: { id } });
  }

  async function remove() {
    const message = doneAt ? "It will be gone from the item's history." : "Its dates will be free to book.";
    if (await askToConfirm({ title: `Delete ${title}?`, message, confirmLabel: "Delete", destructive: true })) {
      removal.mutate({ params: { id } });
    }
  }

  return (
    <TintedCard>
      <Row>
        <Fill>
          <Tag {...STATUS_TAGS[status]} />
        </Fill>
        <MoreMenu
          subject={title}
          choices={[
            ...(doneAt ? [{ icon: "pencil-outline", label: "Edit", onPress: onEdit }] : []),
            {
              icon: "calendar-month-outline",
              label: "Show on the calendar",
              onPress: () => go.push("Calendar", { id: listingId, date: dateOf(start) }),
            },
            { icon: "delete-outline", label: "Delete", onPress: () => void remove() },
          ]}
        />
      </Row>
      <Text variant="titleMedium">{title}</Text>
      <FactRow icon="toolbox-outline">{nameItem(listingTitle, record.unitName)}</FactRow>
      <FactRow icon="calendar-outline">
        {describeSpan(record)}, {wall(record.end).year()}
      </FactRow>
      {doneAt && <FactRow icon="check">Done {describeDay(doneAt)}</FactRow>}
      {notes ? <Muted>{notes}</Muted> : null}
      {!doneAt && (
        <ButtonPair
          secondary={{ label: "Edit or move", spokenLabel: `Edit or move ${title}`, onPress: onEdit }}
          primary={{
            kind: "tonal",
            label: "Mark done",
            spokenLabel: `Mark done: ${title}`,
            busy: finish.isPending,
            onPress: () => void markDone(),
          }}
        />
      )}
    </TintedCard>
  );
}
