import { useImperativeHandle } from "react";
import { View } from "react-native";

/** Stands in for react-native-maps, whose views exist only on a device. */
export default function NativeMap({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion() {} }));
  return <View testID="native-map" {...props} />;
}

export const Marker = (props) => <View testID="native-marker" {...props} />;
export const Circle = (props) => <View testID="native-circle" {...props} />;
export const PROVIDER_GOOGLE = "google";
