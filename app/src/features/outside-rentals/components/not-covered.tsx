import { Callout } from "@/components/ui/callout";

export const NotCovered = () => (
  <Callout
    tone="neutral"
    message="This is for your own records. No money moves here, no fee is taken, and the protection plan doesn't cover it."
  />
);
