import { projectNameSchema } from "@peer-rental/core/projects";

import { FormProblem } from "@/components/ui/form/form-problem";
import { TextField } from "@/components/ui/form/text-field";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { PillButton } from "@/components/ui/pill-button";
import { useSchemaForm } from "@/hooks/use-schema-form";

interface NameSheetProps {
  /** The project to rename. Left out, one is being started. */
  project?: { id: string; name: string };
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameSheet({ project, onSave, onClose }: NameSheetProps) {
  const { control, submit, formState } = useSchemaForm(projectNameSchema, {
    draft: `project-name:${project?.id ?? "new"}`,
    defaultValues: { name: project?.name ?? "" },
  });
  const save = submit(({ name }) => onSave(name).then(onClose));
  return (
    <BottomSheet
      title={project ? "Rename project" : "New project"}
      onClose={onClose}
      footer={<PillButton label={project ? "Save" : "Create"} busy={formState.isSubmitting} onPress={save} />}
    >
      <TextField
        control={control}
        name="name"
        label="Project name"
        placeholder="Back deck"
        autoFocus
        onSubmitEditing={save}
      />
      <FormProblem control={control} />
    </BottomSheet>
  );
}
