import { type TrackedItem, trackerSettingsSchema } from "@peer-rental/core/tracking";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { NumberField } from "@/components/ui/form/number-fields";
import { SubmitSheet } from "@/components/ui/form/submit-sheet";
import { ToggleField } from "@/components/ui/form/toggle";
import { FigureRow } from "@/components/ui/rows";
import { Heading, Muted } from "@/components/ui/typography";
import { useMe } from "@/features/accounts/api/account";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { describeInstant } from "@/utils/instants";

import { useConfigureTracker, useTrail } from "../api/tracking";

export function TrackerSheet({ item, onClose }: { item: TrackedItem; onClose: () => void }) {
  const me = useMe();
  const configure = useConfigureTracker();
  const { control, submit } = useSchemaForm(trackerSettingsSchema, {
    defaultValues: { geofenceMiles: item.geofenceMiles, shared: item.shared },
  });
  const save = submit((_settings, body) => configure.mutateAsync({ params: { id: item.id }, body }).then(onClose));

  return (
    <SubmitSheet title={item.title} onClose={onClose} control={control} button={{ label: "Save", onPress: save }}>
      <NumberField
        control={control}
        name="geofenceMiles"
        label="Geofence (miles)"
        hint="You're alerted when it goes this far from its pickup point. Leave it blank for no alert."
      />
      <ToggleField
        control={control}
        name="shared"
        label="Show its position on the listing"
        hint="Anyone signed in can then see exactly where it is. It is never shown while a renter has it."
      />
      <Heading>Latest positions</Heading>
      <Loaded query={useTrail(item.id)} skeleton={<CardSkeletons count={1} />}>
        {({ positions }) =>
          positions.length === 0 ? (
            <Muted selectable>
              None yet. Give device {item.trackerId} the address under Link a tracker, at the top of Tracking. Or ask
              the tracking partner to link it to your account ID, {me.id}.
            </Muted>
          ) : (
            positions.map(({ at, lat, lng }) => (
              <FigureRow key={at} label={describeInstant(at)} value={`${lat.toFixed(5)}, ${lng.toFixed(5)}`} />
            ))
          )
        }
      </Loaded>
    </SubmitSheet>
  );
}
