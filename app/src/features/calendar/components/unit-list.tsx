import { useState } from "react";
import { Text } from "react-native-paper";

import { type Unit, unitNameSchema } from "@peer-rental/core/calendar";
import { trackingRoutes } from "@peer-rental/core/tracking";

import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { SubmitSheet } from "@/components/ui/form/submit-sheet";
import { TextField } from "@/components/ui/form/text-field";
import { IconAction } from "@/components/ui/icon-action";
import { type MenuChoice, MoreMenu } from "@/components/ui/overlay/more-menu";
import { askToConfirm } from "@/components/ui/overlay/prompts";
import { Fill, Row } from "@/components/ui/stack";
import { Tag } from "@/components/ui/tag";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { useEditListing, useListing } from "@/features/listings/api/listings";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { GAP } from "@/lib/theme";

import { useAttachTracker, useChangeUnit, useRemoveUnit, useUnitTrackers, useUnits } from "../api/units";

const formSchema = trackingRoutes.attach.body.extend({ name: unitNameSchema });

type TrackedUnit = Unit & { trackerId?: string };

function UnitSheet({ unit, onClose }: { unit: TrackedUnit; onClose: () => void }) {
  const change = useChangeUnit({ quiet: true });
  const attach = useAttachTracker();
  const { control, submit } = useSchemaForm(formSchema, {
    defaultValues: { name: unit.name, trackerId: unit.trackerId ?? "" },
  });
  const save = submit(async (_values, { name, trackerId }) => {
    const params = { id: unit.id };
    if (name !== undefined) await change.mutateAsync({ params, body: { name } });
    if (trackerId !== undefined) await attach.mutateAsync({ params, body: { trackerId } });
    onClose();
  });
  return (
    <SubmitSheet
      title={`Edit ${unit.name}`}
      control={control}
      button={{ label: "Save", onPress: save }}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" hint="A number or a plate. Renters never see it." />
      <TextField
        control={control}
        name="trackerId"
        label="GPS tracker ID (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </SubmitSheet>
  );
}

function UnitCard({ unit, isOnly }: { unit: TrackedUnit; isOnly: boolean }) {
  const { id, name, lost } = unit;
  const [isEditing, setIsEditing] = useState(false);
  const change = useChangeUnit();
  const removal = useRemoveUnit();

  async function remove() {
    const message =
      "Its bookings move to the other units, and requests that no unit can then serve are declined. " +
      "Its blocks, open service, linked calendars and tracker are dropped.";
    if (await askToConfirm({ title: `Remove ${name}?`, message, confirmLabel: "Remove", destructive: true })) {
      removal.mutate({ params: { id } });
    }
  }
  const choices: MenuChoice[] = [
    {
      icon: lost ? "map-marker-check-outline" : "map-marker-question-outline",
      label: lost ? "Mark as found" : "Mark as lost",
      onPress: () => change.mutate({ params: { id }, body: { lost: !lost } }),
    },
    ...(isOnly ? [] : [{ icon: "delete-outline", label: "Remove", onPress: () => void remove() }]),
  ];

  return (
    <TintedCard>
      <Row gap={0}>
        <Fill gap={4}>
          <Text variant="titleMedium">{name}</Text>
          {unit.trackerId ? <Muted>Tracker {unit.trackerId}</Muted> : null}
          {lost && <Tag tone="danger" label="Lost" />}
        </Fill>
        <IconAction icon="pencil-outline" label={`Edit ${name}`} onPress={() => setIsEditing(true)} />
        <MoreMenu subject={name} choices={choices} />
      </Row>
      {isEditing && <UnitSheet unit={unit} onClose={() => setIsEditing(false)} />}
    </TintedCard>
  );
}

export function UnitList({ listingId }: { listingId: string }) {
  const edit = useEditListing();
  const title = useListing(listingId).data?.title;
  const trackers = useUnitTrackers(listingId).data?.items;
  const trackerOf = (id: string) => trackers?.find(({ unitId }) => unitId === id)?.trackerId;
  return (
    <Loaded query={useUnits(listingId)}>
      {({ items }) => (
        <>
          <ScrollBody gap={GAP}>
            {title ? <Text variant="titleMedium">{title}</Text> : null}
            <Muted>Renters see one listing. Each booking that you approve gets one of these units.</Muted>
            {items.map((unit) => (
              <UnitCard key={unit.id} unit={{ ...unit, trackerId: trackerOf(unit.id) }} isOnly={items.length === 1} />
            ))}
          </ScrollBody>
          <ActionBar
            primary={{
              label: "Add a unit",
              icon: "plus",
              busy: edit.isPending,
              onPress: () => edit.mutate({ params: { id: listingId }, body: { quantity: items.length + 1 } }),
            }}
          />
        </>
      )}
    </Loaded>
  );
}
