import { Suspense, lazy } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Muted } from "@/components/ui/typography";
import { GUTTER } from "@/lib/theme";

import { MapFrame } from "./map-frame";
import type { MapViewProps } from "./map-props";

// Leaflet and the outlines are large, so they are fetched when a map is first shown.
const OutlineMap = lazy(() => import("./outline-map"));

export const MapView = (props: MapViewProps) => (
  <MapFrame label={props.label} height={props.height}>
    <ErrorBoundary fallback={<Muted style={styles.failed}>The map didn’t load. Reload once you’re online.</Muted>}>
      <Suspense fallback={<ActivityIndicator aria-label="Loading the map" />}>
        <OutlineMap {...props} />
      </Suspense>
    </ErrorBoundary>
  </MapFrame>
);

const styles = StyleSheet.create({ failed: { padding: GUTTER, textAlign: "center" } });
