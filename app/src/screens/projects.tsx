import { Screen } from "@/components/screens/screen";

export default function ProjectsScreen() {
  return <Screen title="Projects">{null}</Screen>;
}
