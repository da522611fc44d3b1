import { Tag } from "@/components/ui/tag";

export const InstantTag = () => <Tag tone="success" icon="flash-outline" label="Instant booking" />;
