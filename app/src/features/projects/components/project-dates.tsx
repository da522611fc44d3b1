import { type LocalDate, type Span, describeSpan, hasTime } from "@peer-rental/core/time";

import { PillButton } from "@/components/ui/pill-button";

import { useProjects } from "../api/projects";

interface ProjectDatesProps {
  projectId: string | null;
  today: LocalDate;
  onUse: (span: Span) => void;
}

/** A job's items are mostly wanted for the same days, so this offers those of the item added last. */
export function ProjectDates({ projectId, today, onUse }: ProjectDatesProps) {
  const project = useProjects().data?.find(({ id }) => id === projectId);
  const item = project?.items.findLast(({ start }) => !hasTime(start) && start >= today);
  if (!item) return null;
  return (
    <PillButton
      kind="tonal"
      icon="calendar-check-outline"
      label={`Use the project's dates, ${describeSpan(item)}`}
      onPress={() => onUse({ start: item.start, end: item.end })}
    />
  );
}
