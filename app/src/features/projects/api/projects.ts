import { projectRoutes } from "@peer-rental/core/projects";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiPages, useApiQuery } from "@/hooks/use-api-query";

export const useProjects = () => useApiPages(projectRoutes.list, {});

export const useProject = (id: string) => useApiQuery(projectRoutes.get, { params: { id } });

export const useCreateProject = () => useApiMutation(projectRoutes.create, { quiet: true });

export const useRenameProject = () => useApiMutation(projectRoutes.rename, { quiet: true });

export const useDeleteProject = () => useApiMutation(projectRoutes.remove);
