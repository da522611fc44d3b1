import { useColors } from "@/lib/theme";

export type Tone = "info" | "warning" | "success" | "danger" | "neutral";

export function useTone(tone: Tone): { background: string; text: string } {
  const colors = useColors();
  return {
    info: { background: colors.secondaryContainer, text: colors.onSecondaryContainer },
    warning: { background: colors.tertiaryContainer, text: colors.onTertiaryContainer },
    success: { background: colors.successContainer, text: colors.onSuccessContainer },
    danger: { background: colors.errorContainer, text: colors.onErrorContainer },
    neutral: { background: colors.surfaceVariant, text: colors.onSurfaceVariant },
  }[tone];
}
