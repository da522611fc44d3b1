import { useEffect } from "react";

import { create } from "zustand";

import { useProjects } from "./api/projects";

/** The project that the renter last went to find equipment for. */
const useWantedId = create<string | null>(() => null);

export const shopFor = (projectId: string | null) => useWantedId.setState(projectId, true);

/** The project that an item is added to unless another is chosen: the one being shopped for, or else the newest. */
export function useCurrentProject() {
  const wantedId = useWantedId();
  const projects = useProjects();
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = projects;
  const wanted = data?.find(({ id }) => id === wantedId);
  const isFurtherDown = wantedId !== null && !wanted && hasNextPage;
  useEffect(() => {
    if (isFurtherDown && !isFetching && !isError) void fetchNextPage();
  }, [isFurtherDown, isFetching, isError, fetchNextPage]);
  return { ...projects, data: data && !isFurtherDown ? { projectId: (wanted ?? data[0])?.id ?? null } : undefined };
}
