import { feedRoutes } from "@peer-rental/core/calendar";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useReplaceFeedAddress = () => useApiMutation(feedRoutes.replaceAddress);
