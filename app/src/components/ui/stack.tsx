import { View, type ViewProps } from "react-native";

import { GAP } from "@/lib/theme";

type StackProps = ViewProps & { gap?: number };

export const Column = ({ gap = GAP, style, ...props }: StackProps) => <View {...props} style={[{ gap }, style]} />;

export const Row = ({ gap = GAP, wrap, style, ...props }: StackProps & { wrap?: boolean }) => (
  <View
    {...props}
    style={[{ gap, flexDirection: "row", alignItems: "center", flexWrap: wrap ? "wrap" : "nowrap" }, style]}
  />
);

/** Takes the room that is left in a row, and lets its text wrap. */
export const Fill = ({ gap = 2, style, ...props }: StackProps) => (
  <View {...props} style={[{ gap, flex: 1, minWidth: 0 }, style]} />
);
