import { Screen } from "@/components/screens/screen";
import { ReportForm } from "@/features/moderation/components/report-form";
import type { ScreenProps } from "@/hooks/use-go";

export default function ReportScreen({ route: { params } }: ScreenProps<"Report">) {
  const isListing = params.subject === "listing";
  return (
    <Screen title={isListing ? "Report a listing" : "Report a person"}>
      <ReportForm subject={isListing ? "listing" : "user"} id={params.id} />
    </Screen>
  );
}
