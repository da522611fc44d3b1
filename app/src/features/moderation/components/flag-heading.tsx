import { FLAG_LABELS, type Flag } from "@peer-rental/core/moderation";

import { Fill, Row } from "@/components/ui/stack";
import { Tag } from "@/components/ui/tag";
import { Muted } from "@/components/ui/typography";
import { describeInstant } from "@/utils/instants";

export const FlagHeading = ({ flag: { kind, status, createdAt } }: { flag: Flag }) => (
  <Row>
    <Fill>
      <Tag
        icon="flag"
        label={FLAG_LABELS[kind]}
        tone={status === "closed" ? "neutral" : kind === "dispute" ? "danger" : "warning"}
      />
    </Fill>
    <Muted>{describeInstant(createdAt)}</Muted>
  </Row>
);
