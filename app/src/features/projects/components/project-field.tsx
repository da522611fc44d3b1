import { type Control, useWatch } from "react-hook-form";

import { ChoiceField } from "@/components/ui/form/choices";
import { TextField } from "@/components/ui/form/text-field";
import { PillButton } from "@/components/ui/pill-button";

import { useProjects } from "../api/projects";
import type { ItemValues } from "../item-form";

export function ProjectField({ control }: { control: Control<ItemValues> }) {
  const projects = useProjects();
  const isNew = useWatch({ control, name: "projectId" }) === null;
  const existing = projects.data?.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  return (
    <>
      {existing.length > 0 && (
        <ChoiceField
          control={control}
          name="projectId"
          label="Project"
          choices={[...existing, { value: null, label: "New project" }]}
        />
      )}
      {projects.hasNextPage && (
        <PillButton
          kind="text"
          label="Older projects"
          busy={projects.isFetchingNextPage}
          onPress={() => void projects.fetchNextPage()}
        />
      )}
      {isNew && (
        <TextField
          control={control}
          name="name"
          label="Project name"
          hint="A project keeps everything for one job in one cart."
        />
      )}
    </>
  );
}
