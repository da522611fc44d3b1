import { MAX_PROJECT_NAME, type NewItem, projectRoutes } from "@peer-rental/core/projects";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiPages, useApiQuery } from "@/hooks/use-api-query";
import { useGo } from "@/hooks/use-go";

export const useProjects = () => useApiPages(projectRoutes.list, {});

export const useProject = (id: string) => useApiQuery(projectRoutes.get, { params: { id } });

export const useCreateProject = () => useApiMutation(projectRoutes.create, { quiet: true });

/** `start` makes a project that holds these items, and opens its cart or its checkout. */
export function useStartProject(screen: "Project" | "Checkout") {
  const go = useGo();
  const { mutate, isPending } = useApiMutation(projectRoutes.create);
  const start = (name: string, items: NewItem[]) =>
    mutate(
      { body: { name: name.slice(0, MAX_PROJECT_NAME), items } },
      { onSuccess: ({ id }) => go.navigate(screen, { id }) },
    );
  return { start, isStarting: isPending };
}

export const useRenameProject = () => useApiMutation(projectRoutes.rename, { quiet: true });

export const useDeleteProject = () => useApiMutation(projectRoutes.remove);
