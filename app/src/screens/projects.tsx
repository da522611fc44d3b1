import { Screen } from "@/components/screens/screen";
import { ProjectList } from "@/features/projects/components/project-list";

export default function ProjectsScreen() {
  return (
    <Screen title="Projects">
      <ProjectList />
    </Screen>
  );
}
