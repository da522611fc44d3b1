import { REPORT_SUBJECTS } from "@peer-rental/core/moderation";

import { Screen } from "@/components/screens/screen";
import { ReportForm } from "@/features/moderation/components/report-form";
import type { ScreenProps } from "@/hooks/use-go";

export default function ReportScreen({ route: { params } }: ScreenProps<"Report">) {
  const subject = REPORT_SUBJECTS.find((known) => known === params.subject) ?? "user";
  return (
    <Screen title={`Report a ${subject === "user" ? "person" : subject}`}>
      <ReportForm subject={subject} id={params.id} />
    </Screen>
  );
}
