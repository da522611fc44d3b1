import { Loaded } from "@/components/screens/loaded";
import { Screen } from "@/components/screens/screen";
import { ProjectBookings } from "@/features/bookings/components/project-bookings";
import { useProjectBookings } from "@/features/checkout/api/checkout";
import { useProject } from "@/features/projects/api/projects";
import { Cart } from "@/features/projects/components/cart";
import { ProjectMenu } from "@/features/projects/components/project-menu";
import type { ScreenProps } from "@/hooks/use-go";

export default function ProjectScreen({ route }: ScreenProps<"Project">) {
  const query = useProject(route.params.id);
  const bookings = useProjectBookings(route.params.id);
  return (
    <Screen title={query.data?.name ?? "Project"}>
      <Loaded query={query}>
        {(project) => (
          <>
            <ProjectMenu project={project} />
            <Cart
              project={project}
              bookings={bookings.data?.length === 0 ? undefined : <ProjectBookings query={bookings} />}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
