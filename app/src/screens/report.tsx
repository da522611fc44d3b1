import { Screen } from "@/components/screens/screen";

export default function ReportScreen() {
  return <Screen title="Report">{null}</Screen>;
}
