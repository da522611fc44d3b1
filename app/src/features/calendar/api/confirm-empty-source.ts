import { feedRoutes } from "@peer-rental/core/calendar";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useConfirmEmptySource = () => useApiMutation(feedRoutes.confirmEmpty);
