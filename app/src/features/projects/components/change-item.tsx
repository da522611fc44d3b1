import { Loaded } from "@/components/screens/loaded";
import { NothingHere } from "@/components/screens/states";
import { useListing } from "@/features/listings/api/listings";
import { useGo } from "@/hooks/use-go";

import { useChangeItem } from "../api/items";
import { useProject } from "../api/projects";
import { ItemEditor } from "./item-editor";

export function ChangeItem({ listingId, projectId, itemId }: { listingId: string; projectId: string; itemId: string }) {
  const go = useGo();
  const listing = useListing(listingId);
  const project = useProject(projectId);
  const changeItem = useChangeItem();
  const backToProject = () => go.popTo("Project", { id: projectId });

  return (
    <Loaded fresh query={project}>
      {({ items }) => {
        const item = items.find(({ id }) => id === itemId);
        if (!item) {
          return (
            <NothingHere
              icon="cart-outline"
              title="That item has left the project"
              action={{ label: "Open the project", onPress: backToProject }}
            />
          );
        }
        return (
          <Loaded query={listing}>
            {(loaded) => (
              <ItemEditor
                listing={loaded}
                projectId={projectId}
                span={{
                  start: item.start,
                  end: item.end,
                  pickupTime: item.pickupTime ?? undefined,
                  returnTime: item.returnTime ?? undefined,
                }}
                item={item}
                onSave={(body) =>
                  changeItem.mutateAsync({ params: { id: projectId, itemId }, body }).then(backToProject)
                }
              />
            )}
          </Loaded>
        );
      }}
    </Loaded>
  );
}
