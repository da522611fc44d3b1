import { useRef } from "react";

import type { TimedSpan } from "@peer-rental/core/time";

import { Loaded } from "@/components/screens/loaded";
import { useListing } from "@/features/listings/api/listings";
import { useGo } from "@/hooks/use-go";

import { useAddItem } from "../api/items";
import { useCreateProject } from "../api/projects";
import { shopFor, useCurrentProject } from "../current-project";
import { ItemEditor } from "./item-editor";

export function AddItem({ listingId, span }: { listingId: string; span: TimedSpan | null }) {
  const go = useGo();
  const listing = useListing(listingId);
  const current = useCurrentProject();
  const createProject = useCreateProject();
  const addItem = useAddItem();
  // If the item fails after its project was made, the next try must not make another.
  const started = useRef(new Map<string, string>());

  async function startProject(name: string) {
    const id = started.current.get(name) ?? (await createProject.mutateAsync({ body: { name } })).id;
    started.current.set(name, id);
    return id;
  }

  return (
    <Loaded query={listing}>
      {(loaded) => (
        <Loaded fresh query={current}>
          {({ projectId: currentId }) => (
            <ItemEditor
              listing={loaded}
              projectId={currentId}
              span={span}
              onSave={async (choice, { projectId, name, quantity }) => {
                const id = projectId ?? (await startProject(name));
                await addItem.mutateAsync({ params: { id }, body: { ...choice, listingId, quantity } });
                shopFor(id);
                go.replace("Project", { id });
              }}
            />
          )}
        </Loaded>
      )}
    </Loaded>
  );
}
