import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, useColors } from "@/lib/theme";

import type { MapViewProps } from "./map-props";

export const MapFrame = ({
  label,
  height,
  children,
}: Pick<MapViewProps, "label" | "height"> & { children: ReactNode }) => (
  <View
    role="group"
    aria-label={label}
    style={[
      styles.frame,
      height ? { height, borderRadius: RADIUS } : styles.fill,
      { backgroundColor: useColors().card },
    ]}
  >
    {children}
  </View>
);

const styles = StyleSheet.create({ frame: { overflow: "hidden", justifyContent: "center" }, fill: { flex: 1 } });
