import { projectRoutes } from "@peer-rental/core/projects";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useAddItem = () => useApiMutation(projectRoutes.addItem, { quiet: true });
