import { ScrollView, StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { GUTTER, useColors } from "@/lib/theme";

import { ButtonPair } from "../action-bar";
import { ModalLayer } from "./modal-layer";
import { usePrompt } from "./prompts";
import { Scrim } from "./scrim";

/** The app's one dialog, for confirmations and for results. */
export function PromptHost() {
  const colors = useColors();
  const prompt = usePrompt((state) => state.open);
  if (!prompt) return null;

  const { title, message, icon, confirmLabel, cancelLabel, destructive, answer } = prompt;
  const dismiss = () => answer(false);
  return (
    <ModalLayer label={title} onClose={dismiss}>
      <View style={styles.stage}>
        <Scrim onPress={dismiss} />
        <View style={[styles.dialog, { backgroundColor: colors.elevation.level2 }]}>
          {icon ? <Icon source={icon} size={32} color={colors.primary} /> : null}
          <Text variant="headlineSmall" role="heading" aria-level={2}>
            {title}
          </Text>
          <ScrollView tabIndex={0}>
            <Text variant="bodyLarge">{message}</Text>
          </ScrollView>
          <ButtonPair
            secondary={cancelLabel ? { label: cancelLabel, onPress: dismiss } : undefined}
            primary={{ label: confirmLabel, kind: destructive ? "danger" : "filled", onPress: () => answer(true) }}
          />
        </View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: "center", justifyContent: "center", padding: GUTTER },
  dialog: { width: "100%", maxWidth: 420, maxHeight: "90%", gap: GUTTER, borderRadius: 28, padding: 24 },
});
