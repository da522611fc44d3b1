import { Tag } from "@/components/ui/tag";

export const InstantTag = () => <Tag icon="lightning-bolt" label="Instant booking" />;
