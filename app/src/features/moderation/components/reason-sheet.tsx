import { Text } from "react-native-paper";

import { reasonBody } from "@peer-rental/core/moderation";

import { FormProblem } from "@/components/ui/form/form-problem";
import { TextField } from "@/components/ui/form/text-field";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { PillButton } from "@/components/ui/pill-button";
import { useSchemaForm } from "@/hooks/use-schema-form";

interface ReasonSheetProps {
  title: string;
  /** What will happen, and who will read the reason. */
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  draft?: string;
  /** The sheet closes when this succeeds, and shows its failure. */
  onSend: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks an admin for the reason that goes in the audit log. Open for as long as it is rendered. */
export function ReasonSheet({ title, message, confirmLabel, destructive, draft, onSend, onClose }: ReasonSheetProps) {
  const { control, submit, formState } = useSchemaForm(reasonBody, { defaultValues: { reason: "" }, draft });
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <FormProblem control={control} />
          <PillButton
            label={confirmLabel}
            kind={destructive ? "danger" : "filled"}
            busy={formState.isSubmitting}
            onPress={submit(({ reason }) => onSend(reason).then(onClose))}
          />
        </>
      }
    >
      <Text variant="bodyMedium">{message}</Text>
      <TextField control={control} name="reason" label="Reason" multiline />
    </BottomSheet>
  );
}
