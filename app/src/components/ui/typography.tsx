import { Children } from "react";
import { View } from "react-native";
import { Text, type TextProps } from "react-native-paper";

import { useAnnouncement } from "@/hooks/use-announcement";
import { useColors } from "@/lib/theme";

import { useShownProblem } from "./problems-in-view";

export const Muted = ({ style, ...props }: TextProps<never>) => (
  <Text variant="bodyMedium" {...props} style={[{ color: useColors().muted }, style]} />
);

export const Heading = ({ style, ...props }: TextProps<never>) => (
  <Text
    variant="titleMedium"
    role="heading"
    aria-level={2}
    {...props}
    style={[{ color: useColors().primary }, style]}
  />
);

interface ProblemTextProps extends TextProps<never> {
  /** It speaks for the other problems, so it doesn't count as one of them. */
  isSummary?: boolean;
}

/** Why something was refused. When it appears, it is scrolled into view and read out. */
export function ProblemText({ style, isSummary = false, ...props }: ProblemTextProps) {
  const text = Children.toArray(props.children)
    .filter((child) => typeof child !== "object")
    .join("");
  const node = useShownProblem(text, isSummary);
  const color = useColors().error;
  useAnnouncement(text);
  return (
    <View ref={node} collapsable={false} style={{ flexShrink: 1 }}>
      <Text variant="bodyMedium" role="alert" {...props} style={[{ color }, style]} />
    </View>
  );
}
