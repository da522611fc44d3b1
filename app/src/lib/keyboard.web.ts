// A browser keeps the focused field above its keyboard by itself. The phone's library would do nothing here, and would
// bring Reanimated into the first script.
export { Fragment as KeyboardProvider } from "react";
export { View as KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from "react-native";
