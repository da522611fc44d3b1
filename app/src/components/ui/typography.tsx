import { Text, type TextProps } from "react-native-paper";

import { useColors } from "@/lib/theme";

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

export const ProblemText = ({ style, ...props }: TextProps<never>) => (
  <Text variant="bodyMedium" role="alert" {...props} style={[{ color: useColors().error }, style]} />
);
