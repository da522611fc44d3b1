import { rulesRoutes } from "@peer-rental/core/calendar";
import { useApiQuery } from "@/hooks/use-api-query";
import { useApiMutation } from "@/hooks/use-api-mutation";


export const useRules = (id: string) => useApiQuery(rulesRoutes.read, { params: { id } });



export const useChangeRules = () => useApiMutation(rulesRoutes.changeMany, { quiet: true });
