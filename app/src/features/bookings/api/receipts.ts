import { receiptRoutes } from "@peer-rental/core/bookings";
import { referenceOf } from "@peer-rental/core/text";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiQuery } from "@/hooks/use-api-query";
import { useDownload } from "@/hooks/use-download";

export const useReceipt = (id: string) => useApiQuery(receiptRoutes.read, { params: { id } });

export const useSetBillTo = () => useApiMutation(receiptRoutes.setBillTo, { quiet: true });

export const useSaveReceipt = () =>
  useDownload(receiptRoutes.print, ({ params }) => `receipt-${referenceOf(params)}.pdf`);
