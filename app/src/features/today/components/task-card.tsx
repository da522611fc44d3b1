import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { type LocalDate, dateOf, describeTime, describeWhen, hasTime } from "@peer-rental/core/time";
import type { RentalTask, ServiceTask } from "@peer-rental/core/today";

import { PillButton, type PillButtonProps } from "@/components/ui/pill-button";
import { Column, Fill, Row } from "@/components/ui/stack";
import { Muted, ProblemText } from "@/components/ui/typography";
import { MoveUnit } from "@/features/calendar/components/move-unit";
import { nameItem } from "@/features/calendar/labels";
import { useMarkOutsideRental } from "@/features/outside-rentals/api/rentals";
import { useFinishRecord } from "@/features/service/api/records";
import { useGo } from "@/hooks/use-go";
import { messageOf } from "@/lib/api-client";
import { GAP, RADIUS, useColors } from "@/lib/theme";

type Task = RentalTask | ServiceTask;

const KINDS = {
  pickup: { icon: "arrow-top-right", name: "Pickup", done: "Picked up" },
  delivery: { icon: "truck-outline", name: "Delivery", done: "Delivered" },
  return: { icon: "arrow-bottom-left", name: "Return", done: "Returned" },
  service: { icon: "wrench-outline", name: "Service", done: "Serviced" },
};

function headline({ kind, state, at }: Task, date: LocalDate): string {
  const { name, done } = KINDS[kind];
  if (state === "done") return done;
  if (state === "overdue")
    return `${name} overdue, ${dateOf(at) === date && hasTime(at) ? describeTime(at) : describeWhen(at)}`;
  return dateOf(at) === date && hasTime(at) ? `${describeTime(at)} · ${name}` : name;
}

interface TaskProps<Kind> {
  task: Kind;
  /** The day on show. */
  date: LocalDate;
  /** A later day's work is shown, but can't be marked from here. */
  isAhead: boolean;
}

interface FrameProps extends Omit<TaskProps<Task>, "isAhead"> {
  subject: string;
  notes?: (string | null | false)[];
  action?: PillButtonProps;
  onOpen: () => void;
  children?: ReactNode;
}

function Frame({ task, date, subject, notes = [], action, onOpen, children }: FrameProps) {
  const colors = useColors();
  const color = { waiting: colors.primary, overdue: colors.error, done: colors.muted }[task.state];
  const icon = { waiting: KINDS[task.kind].icon, overdue: "alert", done: "check" }[task.state];
  const item = nameItem(task.title, task.unitName);
  return (
    <View role="listitem" style={[styles.card, { backgroundColor: colors.card }]}>
      <Row gap={0}>
        <TouchableRipple role="button" onPress={() => onOpen()} style={styles.body}>
          <Column gap={0}>
            <Row gap={6}>
              <Icon source={icon} size={18} color={color} />
              <Fill>
                <Text variant="labelLarge" style={{ color }}>
                  {headline(task, date)}
                </Text>
              </Fill>
            </Row>
            <Text variant="titleMedium">{subject}</Text>
            {[item, ...notes].map((note) => (note ? <Muted key={note}>{note}</Muted> : null))}
          </Column>
        </TouchableRipple>
        {action && (
          <PillButton
            kind="tonal"
            {...action}
            spokenLabel={`${action.label}: ${subject}, ${item}`}
            style={styles.action}
          />
        )}
      </Row>
      {children ? <Column style={styles.extras}>{children}</Column> : null}
    </View>
  );
}

function RentalCard({ task, date, isAhead }: TaskProps<RentalTask>) {
  const { kind, state, bookingId: id, lineId, outside, isOut, unitName, trouble } = task;
  const go = useGo();
  const isReturn = kind === "return";
  const mark = useMarkOutsideRental(isReturn ? "return" : "handover");

  const action = outside
    ? {
        label: isReturn ? "Mark back" : "Mark out",
        busy: mark.isPending,
        onPress: () => mark.mutate({ params: { id } }),
      }
    : {
        label: isReturn ? "Take back" : "Hand over",
        onPress: () => go.navigate(isReturn ? "Return" : "Handover", { id, lineId }),
      };
  const isNext = state !== "done" && !isAhead && isReturn === isOut;

  return (
    <Frame
      {...{ task, date }}
      subject={task.renterName}
      notes={[task.address, task.phone, task.isReported && "Says that it is back"]}
      action={isNext ? action : undefined}
      onOpen={() => go.navigate(outside ? "OutsideRental" : "Booking", { id })}
    >
      {(mark.error || trouble) && (
        <>
          {mark.error && <ProblemText>{messageOf(mark.error)}</ProblemText>}
          {trouble && unitName ? <MoveUnit rentalId={lineId} {...{ unitName, trouble }} /> : null}
        </>
      )}
    </Frame>
  );
}

function ServiceCard({ task, date, isAhead }: TaskProps<ServiceTask>) {
  const go = useGo();
  const finish = useFinishRecord();
  const markDone = () => finish.mutate({ params: { id: task.serviceId } });
  return (
    <Frame
      {...{ task, date }}
      subject={task.work}
      action={
        task.state === "done" || isAhead ? undefined : { label: "Mark done", busy: finish.isPending, onPress: markDone }
      }
      onOpen={() => go.navigate("Service", { listingId: task.listingId })}
    />
  );
}

export const keyOfTask = (task: Task): string =>
  task.kind === "service" ? task.serviceId : `${task.lineId} ${task.kind}`;

export const TaskCard = ({ task, ...day }: TaskProps<Task>) =>
  task.kind === "service" ? <ServiceCard task={task} {...day} /> : <RentalCard task={task} {...day} />;

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, overflow: "hidden" },
  body: { flex: 1, padding: 12 },
  action: { marginRight: 12, maxWidth: "40%" },
  extras: { paddingHorizontal: 12, paddingBottom: 12, gap: GAP },
});
