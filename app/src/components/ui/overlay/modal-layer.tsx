import { type ReactNode, useContext } from "react";
import { StyleSheet } from "react-native";
import { Portal } from "react-native-paper";

import { NavigationContext } from "@react-navigation/native";

import { useBackButton } from "@/hooks/use-back-button";
import { KeyboardAvoidingView } from "@/lib/keyboard";

export interface ModalLayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Lifts its children above the app and the keyboard, and closes on Android's back button. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps) {
  // A portal renders outside the screen, and would lose its navigator.
  const navigation = useContext(NavigationContext);
  useBackButton(onClose);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <KeyboardAvoidingView aria-modal aria-label={label} behavior="padding" style={StyleSheet.absoluteFill}>
          {children}
        </KeyboardAvoidingView>
      </NavigationContext>
    </Portal>
  );
}
