import { useEffect, useState } from "react";
import { Text } from "react-native-paper";

import { type Block, type OpenRequest, blockRoutes } from "@peer-rental/core/calendar";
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

import { useAnswerRequest } from "../api/requests";
import type { ShownEntry } from "../fleet-lines";
import { STAGE_LABELS, nameItem } from "../labels";
import type { BlockActions } from "../use-selection";
import { MARKS, Swatch } from "./entry-bar";
import { MoveUnit } from "./move-unit";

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

function NoteForm({ block, actions, onDone }: { block: Block; actions: BlockActions; onDone: () => void }) {
  const { control, submit, formState } = useSchemaForm(blockRoutes.annotate.body, {
    defaultValues: { note: block.note },
  });
  const save = submit(({ note }) => actions.annotate(block.id, note).then(onDone));
  return (
    <>
      <TextField autoFocus control={control} name="note" label="Private note" onSubmitEditing={save} />
      <FormProblem control={control} />
      <ButtonPair
        secondary={{ label: "Cancel", onPress: onDone }}
        primary={{ label: "Save note", busy: formState.isSubmitting, onPress: save }}
      />
    </>
  );
}

function OwnBlockActions({ block, actions }: { block: Block; actions: BlockActions }) {
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing) return <NoteForm block={block} actions={actions} onDone={() => setIsEditing(false)} />;
  return (
    <ButtonPair
      secondary={
        block.weekly ? { label: "Remove all repeats", onPress: () => actions.removeRepeats(block.id) } : undefined
      }
      primary={{ kind: "tonal", label: block.note ? "Edit note" : "Add a note", onPress: () => setIsEditing(true) }}
    />
  );
}

interface EntryCardProps {
  entry: ShownEntry;
  actions: BlockActions;
  onLeave: () => void;
}

function EntryCard({ entry, actions, onLeave }: EntryCardProps) {
  const go = useGo();
  const { kind, name, span, block, request, trouble, unit, listingTitle } = entry;
  const booking = block?.booking;
  const bookingId = booking?.outside ? undefined : (booking?.id ?? request?.bookingId);
  const status = booking ? STAGE_LABELS[booking.stage] : block?.weekly ? "Blocked every week" : MARKS[kind].label;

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
          <Muted>
            {[
              name && status,
              listingTitle ? nameItem(listingTitle, unit?.name) : unit?.name,
              kind !== "lost" && describeDays(span),
            ]
              .filter(Boolean)
              .join(" · ")}
          </Muted>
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
      {block && unit && booking?.stage === "reserved" && (
        <MoveUnit rentalId={block.id} unitName={unit.name} trouble={booking.trouble} />
      )}
      {kind === "imported" && <Muted>To free these dates, change them in the calendar that they came from.</Muted>}
      {request && <RequestAnswer request={request} />}
      {block?.reason === "owner" && <OwnBlockActions block={block} actions={actions} />}
      {bookingId && link(request ? "Open request" : "Open booking", () => go.navigate("Booking", { id: bookingId }))}
      {booking?.outside && link("Open rental", () => go.navigate("OutsideRental", { id: booking.id }))}
      {block?.reason === "lost" && link("Open Units", () => go.navigate("Units", { id: block.listingId }))}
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
  actions: BlockActions;
  onClose: () => void;
}

/** What is on some days, with what can be done about each. It closes when nothing is left in it. */
export function EntrySheet({ title, entries, select, actions, onClose }: EntrySheetProps) {
  const shown = entries.filter(({ kind }) => kind !== "turnaround");
  const isEmpty = shown.length === 0;
  useEffect(() => {
    if (isEmpty) onClose();
  }, [isEmpty, onClose]);

  function removeRepeats(blockId: string) {
    onClose();
    actions.removeRepeats(blockId);
  }

  return (
    <BottomSheet title={title} onClose={onClose} footer={select && <PillButton kind="outlined" {...select} />}>
      {shown.map((entry) => (
        <EntryCard key={entry.key} entry={entry} actions={{ ...actions, removeRepeats }} onLeave={onClose} />
      ))}
    </BottomSheet>
  );
}
