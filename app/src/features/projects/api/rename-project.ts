import { projectRoutes } from "@peer-rental/core/projects";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useRenameProject = () => useApiMutation(projectRoutes.rename, { quiet: true });
