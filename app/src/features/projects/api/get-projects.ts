import { projectRoutes } from "@peer-rental/core/projects";

import { useApiPages } from "@/hooks/use-api-query";

export const useProjects = () => useApiPages(projectRoutes.list, {});
