import { projectRoutes } from "@peer-rental/core/projects";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useCreateProject = () => useApiMutation(projectRoutes.create, { quiet: true });
