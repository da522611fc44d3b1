import { useWatch } from "react-hook-form";

import { type BlockPlan, blockPlanSchema, fitsInWeek } from "@peer-rental/core/calendar";
import { type Span, describeSpan } from "@peer-rental/core/time";

import { DateField } from "@/components/dates/date-fields";
import { describeWeekdays } from "@/components/dates/months";
import { TextField } from "@/components/ui/form/text-field";
import { ToggleField } from "@/components/ui/form/toggle";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { PillButton } from "@/components/ui/pill-button";
import { useSchemaForm } from "@/hooks/use-schema-form";

interface BlockSheetProps {
  span: Span;
  /** What was typed for a block that the server refused. */
  refused?: BlockPlan;
  onBlock: (plan: BlockPlan) => void;
  onClose: () => void;
}

export function BlockSheet({ span: { start, end }, refused, onBlock, onClose }: BlockSheetProps) {
  const canRepeat = fitsInWeek({ start, end });
  const { control, handleSubmit } = useSchemaForm(blockPlanSchema, {
    defaultValues: {
      note: "",
      repeatUntil: null,
      ...refused,
      weekly: canRepeat && Boolean(refused?.weekly),
      start,
      end,
    },
  });
  const isWeekly = useWatch({ control, name: "weekly" });
  const weekdays = describeWeekdays({ start, end });

  return (
    <BottomSheet
      title={`Block ${describeSpan({ start, end })}`}
      onClose={onClose}
      footer={
        <PillButton label={isWeekly ? "Block every week" : "Block"} onPress={() => void handleSubmit(onBlock)()} />
      }
    >
      <TextField control={control} name="note" label="Private note" hint="Renters never see it." />
      {canRepeat && <ToggleField control={control} name="weekly" label="Repeat weekly" hint={`Every ${weekdays}`} />}
      {isWeekly && (
        <DateField control={control} name="repeatUntil" label="Last repeat" placeholder="No end" clearable />
      )}
    </BottomSheet>
  );
}
