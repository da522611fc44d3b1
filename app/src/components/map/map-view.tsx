import { useEffect, useMemo, useRef } from "react";
import { Platform, StyleSheet } from "react-native";
import NativeMap, { Circle, type LatLng, Marker, PROVIDER_GOOGLE } from "react-native-maps";
import { Text } from "react-native-paper";

import Constants from "expo-constants";

import { type Point, milesBetween, pointAway, toRadians } from "@peer-rental/core/places";

import { Muted } from "@/components/ui/typography";
import { GUTTER, useColors } from "@/lib/theme";

import { MapFrame } from "./map-frame";
import { METRES_PER_MILE, type MapViewProps, pinColors, pinLevel } from "./map-props";

const toCoordinate = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

function regionAround(centre: Point, miles: number) {
  const latitudeDelta = 2 * (pointAway(centre, miles, 0).lat - centre.lat);
  return { ...toCoordinate(centre), latitudeDelta, longitudeDelta: latitudeDelta / Math.cos(toRadians(centre.lat)) };
}

export function MapView({
  label,
  height,
  centre,
  miles,
  pins = [],
  circles = [],
  onPinPress,
  onMapPress,
  onSpanChange,
}: MapViewProps) {
  const colors = useColors();
  const map = useRef<NativeMap>(null);
  const { lat, lng } = centre;
  const region = useMemo(() => regionAround({ lat, lng }, miles), [lat, lng, miles]);
  useEffect(() => map.current?.animateToRegion(region), [region]);

  // Google's map ends the app if it has no key. An iPhone has a map of its own to fall back on.
  const hasKey = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;
  if (!hasKey && Platform.OS === "android") {
    return (
      <MapFrame label={label} height={height}>
        <Muted style={styles.missing}>The map isn’t available in this version of the app.</Muted>
      </MapFrame>
    );
  }

  return (
    <MapFrame label={label} height={height}>
      <NativeMap
        ref={map}
        provider={hasKey ? PROVIDER_GOOGLE : undefined}
        initialRegion={region}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onPress={({ nativeEvent: { action, coordinate } }) => {
          if (action !== "marker-press") onMapPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
        }}
        onRegionChangeComplete={({ latitude, longitudeDelta }) =>
          onSpanChange?.(milesBetween({ lat: latitude, lng: 0 }, { lat: latitude, lng: longitudeDelta }))
        }
        style={StyleSheet.absoluteFill}
      >
        {circles.map((circle) => (
          <Circle
            key={circle.id}
            center={toCoordinate(circle)}
            radius={circle.miles * METRES_PER_MILE}
            strokeColor={colors.primary}
            fillColor={circle.hollow ? "transparent" : `${colors.primary}14`}
          />
        ))}
        {pins.map((pin) => {
          const { fill, text } = pinColors(colors, pin.look);
          return (
            <Marker
              key={pin.id}
              coordinate={toCoordinate(pin)}
              anchor={{ x: 0.5, y: 0.5 }}
              accessibilityLabel={pin.spokenLabel ?? pin.label}
              zIndex={pinLevel(pin)}
              onPress={() => onPinPress?.(pin.id)}
            >
              <Text
                variant="labelLarge"
                style={[styles.pin, { backgroundColor: fill, borderColor: text, color: text }]}
              >
                {pin.label}
              </Text>
            </Marker>
          );
        })}
      </NativeMap>
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  missing: { padding: GUTTER, textAlign: "center" },
  pin: { borderRadius: 14, borderWidth: 1, paddingHorizontal: 10, paddingVertical: 4, overflow: "hidden" },
});
