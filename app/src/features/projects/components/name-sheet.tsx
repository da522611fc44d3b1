import { projectNameSchema } from "@peer-rental/core/projects";

import { SubmitSheet } from "@/components/ui/form/submit-sheet";
import { TextField } from "@/components/ui/form/text-field";
import { useSchemaForm } from "@/hooks/use-schema-form";

interface NameSheetProps {
  /** The project to rename. Left out, one is being started. */
  project?: { id: string; name: string };
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameSheet({ project, onSave, onClose }: NameSheetProps) {
  const { control, submit } = useSchemaForm(projectNameSchema, {
    draft: `project-name:${project?.id ?? "new"}`,
    defaultValues: { name: project?.name ?? "" },
  });
  const save = submit(({ name }) => onSave(name).then(onClose));
  return (
    <SubmitSheet
      title={project ? "Rename project" : "New project"}
      onClose={onClose}
      control={control}
      button={{ label: project ? "Save" : "Create", onPress: save }}
    >
      <TextField
        control={control}
        name="name"
        label="Project name"
        placeholder="Back deck"
        autoFocus
        onSubmitEditing={save}
      />
    </SubmitSheet>
  );
}
