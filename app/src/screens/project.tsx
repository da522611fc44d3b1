import { Loaded } from "@/components/screens/loaded";
import { Screen } from "@/components/screens/screen";
import { useProject } from "@/features/projects/api/projects";
import { Cart } from "@/features/projects/components/cart";
import { ProjectMenu } from "@/features/projects/components/project-menu";
import type { ScreenProps } from "@/hooks/use-go";

export default function ProjectScreen({ route }: ScreenProps<"Project">) {
  const query = useProject(route.params.id);
  return (
    <Screen title={query.data?.name ?? "Project"}>
      <Loaded query={query}>
        {(project) => (
          <>
            <ProjectMenu project={project} />
            <Cart project={project} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
