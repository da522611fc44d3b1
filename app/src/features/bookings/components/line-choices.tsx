import { type FieldValues, useController } from "react-hook-form";

import type { BookingLine } from "@peer-rental/core/bookings";
import { describeSpan } from "@peer-rental/core/time";

import type { Bound } from "@/components/ui/form/bound";
import { ChoiceRow } from "@/components/ui/form/choices";
import { Labelled } from "@/components/ui/form/labelled";
import { Muted } from "@/components/ui/typography";
import { nameItem } from "@/features/calendar/labels";
import { ItemLine } from "@/features/projects/components/item-line";

/** The line that the form was opened for, or else all of them. */
export function tickedAtFirst(lines: BookingLine[], lineId?: string): string[] {
  const ids = lines.map(({ id }) => id);
  return lineId && ids.includes(lineId) ? [lineId] : ids;
}

/** Which of a booking's lines an action is about. With only one, there is nothing to choose. */
export function LineChoices<Values extends FieldValues, Output>({
  control,
  name,
  label,
  lines,
}: Bound<Values, Output> & { label: string; lines: BookingLine[] }) {
  const { field, fieldState } = useController({ control, name });
  const chosen = lines.map(({ id }) => id).filter((id) => field.value?.includes(id));
  const [only, ...others] = lines;

  if (only && others.length === 0 && chosen.length === 1) {
    return (
      <ItemLine title={nameItem(only.title, only.unitName)} photo={only.photo}>
        <Muted>{describeSpan(only)}</Muted>
      </ItemLine>
    );
  }
  return (
    <Labelled label={label} problem={fieldState.error?.message}>
      {lines.map((line) => (
        <ChoiceRow
          key={line.id}
          role="checkbox"
          label={nameItem(line.title, line.unitName)}
          note={describeSpan(line)}
          selected={chosen.includes(line.id)}
          onPress={() =>
            field.onChange(chosen.includes(line.id) ? chosen.filter((id) => id !== line.id) : [...chosen, line.id])
          }
        />
      ))}
    </Labelled>
  );
}
