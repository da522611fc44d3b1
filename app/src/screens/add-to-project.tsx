import { timedSpanSchema } from "@peer-rental/core/time";

import { Screen } from "@/components/screens/screen";
import { AddItem } from "@/features/projects/components/add-item";
import { ChangeItem } from "@/features/projects/components/change-item";
import type { ScreenProps } from "@/hooks/use-go";

export default function AddToProjectScreen({ route }: ScreenProps<"AddToProject">) {
  const { id, projectId, itemId } = route.params;
  return projectId && itemId ? (
    <Screen title="Change item">
      <ChangeItem listingId={id} projectId={projectId} itemId={itemId} />
    </Screen>
  ) : (
    <Screen title="Add to project">
      <AddItem listingId={id} span={timedSpanSchema.safeParse(route.params).data ?? null} />
    </Screen>
  );
}
