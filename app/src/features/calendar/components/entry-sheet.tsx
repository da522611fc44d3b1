import { useEffect, useState } from "react";
import { Text } from "react-native-paper";

import { type Block, type OpenRequest, type RentalStage, blockRoutes } from "@peer-rental/core/calendar";
import { describeSpan, describeWhen } from "@peer-rental/core/time";

import { describeDays } from "@/components/dates/date-sheets";
import { ButtonPair } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { FormProblem } from "@/components/ui/form/form-problem";
import { TextField } from "@/components/ui/form/text-field";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { PillButton, type PillButtonProps } from "@/components/ui/pill-button";
import { FactRow } from "@/components/ui/rows";
import { Fill, Row } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted, ProblemText } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { messageOf } from "@/lib/api-client";
import { describeInstant } from "@/utils/instants";

import { useAnnotateBlock } from "../api/calendars";
import { useAnswerRequest } from "../api/requests";
import type { Entry } from "../entries";
import { MARKS, Swatch } from "./entry-bar";

const STAGES: Record<RentalStage, string> = {
  reserved: "Booked",
  out: "With the renter",
  overdue: "Overdue",
  returned: "Returned",
};

function RequestAnswer({ request }: { request: OpenRequest }) {
  const { mutate, isPending, variables, error } = useAnswerRequest(request);
  const button = (answer: "Approve" | "Decline"): PillButtonProps => ({
    label: answer,
    spokenLabel: `${answer} ${request.renterName}, ${describeSpan(request)}`,
    busy: isPending && variables === answer,
    disabled: isPending && variables !== answer,
    onPress: () => mutate(answer),
  });
  return (
    <>
      <FactRow icon="timer-outline">Answer by {describeInstant(request.expiresAt)}</FactRow>
      {error && <ProblemText>{messageOf(error)}</ProblemText>}
      <ButtonPair secondary={button("Decline")} primary={button("Approve")} />
    </>
  );
}

function NoteForm({ block, onDone }: { block: Block; onDone: () => void }) {
  const annotate = useAnnotateBlock();
  const { control, submit } = useSchemaForm(blockRoutes.annotate.body, { defaultValues: { note: block.note } });
  const save = submit((body) => annotate.mutateAsync({ params: { id: block.id }, body }).then(onDone));
  return (
    <>
      <TextField autoFocus control={control} name="note" label="Private note" onSubmitEditing={save} />
      <FormProblem control={control} />
      <ButtonPair
        secondary={{ label: "Cancel", onPress: onDone }}
        primary={{ label: "Save note", busy: annotate.isPending, onPress: save }}
      />
    </>
  );
}

function OwnBlockActions({ block, onRemoveRepeats }: { block: Block; onRemoveRepeats: (id: string) => void }) {
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing) return <NoteForm block={block} onDone={() => setIsEditing(false)} />;
  return (
    <ButtonPair
      secondary={block.weekly ? { label: "Remove all repeats", onPress: () => onRemoveRepeats(block.id) } : undefined}
      primary={{ kind: "tonal", label: block.note ? "Edit note" : "Add a note", onPress: () => setIsEditing(true) }}
    />
  );
}

/** In the fleet view, an entry also names its listing. */
export type ShownEntry = Entry & { listingTitle?: string };

interface EntryCardProps {
  entry: ShownEntry;
  onRemoveRepeats: (id: string) => void;
  onLeave: () => void;
}

function EntryCard({ entry, onRemoveRepeats, onLeave }: EntryCardProps) {
  const go = useGo();
  const { kind, name, span, block, request, trouble, listingTitle } = entry;
  const booking = block?.booking;
  const bookingId = booking?.id ?? request?.bookingId;
  const status = booking ? STAGES[booking.stage] : block?.weekly ? "Blocked every week" : MARKS[kind].label;

  const link = (label: string, open: () => void) => (
    <PillButton
      kind={request ? "text" : "tonal"}
      label={label}
      onPress={() => {
        onLeave();
        open();
      }}
    />
  );

  return (
    <TintedCard>
      <Row gap={12}>
        <Swatch {...{ kind, trouble, block }} size={36} />
        <Fill gap={0}>
          <Text variant="titleMedium">{name || status}</Text>
          <Muted>{[name && status, listingTitle, describeDays(span)].filter(Boolean).join(" · ")}</Muted>
        </Fill>
      </Row>
      {booking && (
        <>
          <FactRow icon="arrow-top-right">Pickup {describeWhen(booking.pickup)}</FactRow>
          <FactRow icon="arrow-bottom-left">Due back {describeWhen(booking.due)}</FactRow>
        </>
      )}
      {trouble === "clash" && (
        <Callout
          tone="danger"
          message="A booking and an imported event both want this time. Move or cancel one of them."
        />
      )}
      {kind === "imported" && <Muted>To free these dates, change them in the calendar that they came from.</Muted>}
      {request && <RequestAnswer request={request} />}
      {block?.reason === "owner" && <OwnBlockActions block={block} onRemoveRepeats={onRemoveRepeats} />}
      {bookingId && link(request ? "Open request" : "Open booking", () => go.navigate("Booking", { id: bookingId }))}
      {block?.reason === "service" &&
        link("Open in Service", () => go.navigate("Service", { listingId: block.listingId }))}
      {block?.reason === "imported" &&
        link("Linked calendars", () => go.navigate("LinkedCalendars", { id: block.listingId }))}
    </TintedCard>
  );
}

interface EntrySheetProps {
  title: string;
  entries: ShownEntry[];
  /** Lets a selection start on a day whose tap opened this sheet. */
  select?: PillButtonProps;
  onRemoveRepeats: (id: string) => void;
  onClose: () => void;
}

/** What is on some days, with what can be done about each. It closes when nothing is left in it. */
export function EntrySheet({ title, entries, select, onRemoveRepeats, onClose }: EntrySheetProps) {
  const shown = entries.filter(({ kind }) => kind !== "turnaround");
  const isEmpty = shown.length === 0;
  useEffect(() => {
    if (isEmpty) onClose();
  }, [isEmpty, onClose]);

  function removeRepeats(blockId: string) {
    onClose();
    onRemoveRepeats(blockId);
  }

  return (
    <BottomSheet title={title} onClose={onClose} footer={select && <PillButton kind="outlined" {...select} />}>
      {shown.map((entry) => (
        <EntryCard key={entry.key} entry={entry} onRemoveRepeats={removeRepeats} onLeave={onClose} />
      ))}
    </BottomSheet>
  );
}
