import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { type LatLngBounds, Map as LeafletMap, type LeafletMouseEvent, control, latLng, layerGroup } from "leaflet";
import "leaflet/dist/leaflet.css";

import { IconAction } from "@/components/ui/icon-action";
import { GAP, TARGET, useColors } from "@/lib/theme";

import { circleLayer, countyNames, outlines, pinLayer } from "./leaflet-layers";
import { METRES_PER_MILE, type MapCircle, type MapPin, type MapViewProps } from "./map-props";

/** Without animation, since Leaflet fails if a map is removed in the middle of one. */
const OPTIONS = {
  zoomControl: false,
  attributionControl: false,
  zoomAnimation: false,
  zoomSnap: 0.25,
  minZoom: 3,
  maxZoom: 17,
};

/** The web's map: county and state outlines that ship with the app, so that it needs no tile service. */
export default function OutlineMap({
  centre,
  miles,
  height,
  pins,
  circles,
  onPinPress,
  onMapPress,
  onSpanChange,
}: MapViewProps) {
  const colors = useColors();
  const { fonts } = useTheme();
  const [map, setMap] = useState<LeafletMap>();
  const isInline = height !== undefined;

  const mount = useCallback(
    (element: HTMLDivElement) => {
      // A small map must not catch the wheel while its page scrolls past.
      const created = new LeafletMap(element, { ...OPTIONS, scrollWheelZoom: !isInline }).setView([0, 0], 3);
      control.scale({ metric: false }).addTo(created);
      const resizes = new ResizeObserver(() => element.offsetWidth > 0 && created.invalidateSize({ animate: false }));
      resizes.observe(element);
      setMap(created);
      return () => {
        resizes.disconnect();
        created.remove();
      };
    },
    [isInline],
  );

  useEffect(() => {
    map?.fitBounds(latLng(centre.lat, centre.lng).toBounds(2 * miles * METRES_PER_MILE), { animate: false });
  }, [map, centre.lat, centre.lng, miles]);

  const pressMap = useEffectEvent(({ latlng }: LeafletMouseEvent) => {
    const { lat, lng } = latlng.wrap();
    onMapPress?.({ lat, lng });
  });
  const reportSpan = useEffectEvent((bounds: LatLngBounds) =>
    onSpanChange?.(bounds.getSouthWest().distanceTo(bounds.getSouthEast()) / METRES_PER_MILE),
  );
  useEffect(() => {
    if (!map) return;
    const ground = outlines(colors).addTo(map);
    const names = layerGroup().addTo(map);
    const followView = () => {
      names.clearLayers().addLayer(layerGroup(countyNames(map, colors)));
      reportSpan(map.getBounds());
    };
    const handlers = { moveend: followView, click: (event: LeafletMouseEvent) => pressMap(event) };
    followView();
    map.on(handlers);
    return () => void map.off(handlers).removeLayer(ground).removeLayer(names);
  }, [map, colors]);

  // Compared by value, so that a caller needn't memoise them and a focused pin isn't redrawn for nothing.
  const marks = JSON.stringify({ pins, circles });
  const arePinsButtons = onPinPress !== undefined;
  const pressPin = useEffectEvent((id: string) => onPinPress?.(id));
  useEffect(() => {
    if (!map) return;
    const { pins = [], circles = [] } = JSON.parse(marks) as { pins?: MapPin[]; circles?: MapCircle[] };
    const layers = layerGroup([
      ...circles.map((circle) => circleLayer(circle, colors)),
      ...pins.map((pin) => pinLayer(pin, colors, arePinsButtons ? () => pressPin(pin.id) : undefined)),
    ]).addTo(map);
    return () => void map.removeLayer(layers);
  }, [map, marks, colors, arePinsButtons]);

  return (
    <>
      <div
        ref={mount}
        style={{
          position: "absolute",
          inset: 0,
          zIndex: 0,
          background: colors.primaryContainer,
          fontFamily: fonts.default.fontFamily,
        }}
      />
      <View style={[styles.zoom, { backgroundColor: colors.background, borderColor: colors.outlineVariant }]}>
        <IconAction icon="plus" label="Zoom in" onPress={() => map?.zoomIn()} />
        <IconAction icon="minus" label="Zoom out" onPress={() => map?.zoomOut()} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  zoom: { position: "absolute", top: GAP, right: GAP, borderRadius: TARGET / 2, borderWidth: StyleSheet.hairlineWidth },
});
