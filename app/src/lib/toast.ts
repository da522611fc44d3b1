import Toast from "react-native-toast-message";

export interface ToastAction {
  label: string;
  run: () => void;
}

/** A short message that goes away by itself. It stays longer if there is something to tap, such as Retry or Undo. */
export function showToast(message: string, action?: ToastAction): void {
  Toast.show({ type: "plain", text1: message, props: { action }, visibilityTime: action ? 8000 : 4000 });
}
