import { Text } from "react-native-paper";

import { reasonBody } from "@peer-rental/core/moderation";

import { SubmitSheet } from "@/components/ui/form/submit-sheet";
import { TextField } from "@/components/ui/form/text-field";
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
  const { control, submit } = useSchemaForm(reasonBody, { defaultValues: { reason: "" }, draft });
  return (
    <SubmitSheet
      title={title}
      onClose={onClose}
      control={control}
      button={{
        label: confirmLabel,
        kind: destructive ? "danger" : "filled",
        onPress: submit(({ reason }) => onSend(reason).then(onClose)),
      }}
    >
      <Text variant="bodyMedium">{message}</Text>
      <TextField control={control} name="reason" label="Reason" multiline />
    </SubmitSheet>
  );
}
