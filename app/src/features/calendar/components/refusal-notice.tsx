import { View } from "react-native";

import type { Refusal } from "@peer-rental/core/calendar";
import { type Span, describeSpan } from "@peer-rental/core/time";

import { Callout } from "@/components/ui/callout";
import { useShownProblem } from "@/components/ui/problems-in-view";

/** Why a day or a time was refused. It scrolls itself into view, as the tap would otherwise seem to do nothing. */
export function RefusalNotice({ refusal, onUse }: { refusal: Refusal; onUse: (span: Span) => void }) {
  const { message, nextFree } = refusal;
  return (
    <View ref={useShownProblem(message, false)} collapsable={false}>
      <Callout
        tone="danger"
        icon="calendar-remove-outline"
        message={message}
        action={nextFree ? { label: `Use ${describeSpan(nextFree)}`, onPress: () => onUse(nextFree) } : undefined}
      />
    </View>
  );
}
