import { useState } from "react";

import type { Project } from "@peer-rental/core/projects";

import { HeaderActions } from "@/components/screens/screen";
import { MoreMenu } from "@/components/ui/overlay/more-menu";
import { askToConfirm } from "@/components/ui/overlay/prompts";
import { useGo } from "@/hooks/use-go";
import { useColors } from "@/lib/theme";

import { useDeleteProject, useRenameProject } from "../api/projects";
import { NameSheet } from "./name-sheet";

export function ProjectMenu({ project }: { project: Project }) {
  const go = useGo();
  const colors = useColors();
  const renaming = useRenameProject();
  const deletion = useDeleteProject();
  const [isRenaming, setIsRenaming] = useState(false);
  const params = { id: project.id };

  async function remove() {
    const isSure = await askToConfirm({
      title: `Delete ${project.name}?`,
      message: "Its cart goes with it. Bookings that you have already made stand.",
      confirmLabel: "Delete",
      destructive: true,
    });
    if (isSure) deletion.mutate({ params }, { onSuccess: () => go.goBack() });
  }

  return (
    <>
      <HeaderActions>
        <MoreMenu
          subject={project.name}
          color={colors.onHeader}
          choices={[
            { icon: "pencil-outline", label: "Rename", onPress: () => setIsRenaming(true) },
            { icon: "trash-can-outline", label: "Delete project", onPress: () => void remove() },
          ]}
        />
      </HeaderActions>
      {isRenaming && (
        <NameSheet
          project={project}
          onSave={(name) => renaming.mutateAsync({ params, body: { name } })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
