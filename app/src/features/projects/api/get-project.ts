import { projectRoutes } from "@peer-rental/core/projects";

import { useApiQuery } from "@/hooks/use-api-query";

export const useProject = (id: string) => useApiQuery(projectRoutes.get, { params: { id } });
