import { Screen } from "@/components/screens/screen";

export default function ProjectScreen() {
  return <Screen title="Project">{null}</Screen>;
}
