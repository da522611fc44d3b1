import { Tag } from "@/components/ui/tag";

export const SourceTag = ({ madeWithAi }: { madeWithAi: boolean }) =>
  madeWithAi ? (
    <Tag icon="creation" label="Written by AI" />
  ) : (
    <Tag tone="neutral" icon="calculator" label="Made without AI" />
  );
