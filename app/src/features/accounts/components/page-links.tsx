import { PAGE_NAMES, PAGE_TITLES } from "@peer-rental/core/pages";

import { PillButton } from "@/components/ui/pill-button";
import { Row } from "@/components/ui/stack";

import { openPage } from "../api/marketplace";

export const PageLinks = () => (
  <Row wrap gap={0}>
    {PAGE_NAMES.map((name) => (
      <PillButton key={name} kind="text" label={PAGE_TITLES[name]} onPress={() => openPage(name)} />
    ))}
  </Row>
);
