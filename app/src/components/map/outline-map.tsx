import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { keepPreviousData } from "@tanstack/react-query";
import { type LatLngBounds, Map as LeafletMap, type LeafletMouseEvent, control, latLng, layerGroup } from "leaflet";
import "leaflet/dist/leaflet.css";

import { placeRoutes } from "@peer-rental/core/places";

import { IconAction } from "@/components/ui/icon-action";
import { useApiQuery } from "@/hooks/use-api-query";
import { GAP, TARGET, useColors } from "@/lib/theme";

import { circleLayer, outlines, pinLayer, townNames } from "./leaflet-layers";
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

/** Rounded, so that coming back to a view asks the server nothing new. */
const edgesOf = (view: LatLngBounds) => ({
  south: Math.floor(view.getSouth() * 100) / 100,
  west: Math.floor(view.getWest() * 100) / 100,
  north: Math.ceil(view.getNorth() * 100) / 100,
  east: Math.ceil(view.getEast() * 100) / 100,
});

function useTownNames(map: LeafletMap | undefined, view: LatLngBounds | undefined) {
  const colors = useColors();
  const query = view ? edgesOf(view) : { south: 0, west: 0, north: 0, east: 0 };
  const tuning = { enabled: view !== undefined, staleTime: Infinity, placeholderData: keepPreviousData };
  const towns = useApiQuery(placeRoutes.towns, { query }, tuning).data?.towns;
  useEffect(() => {
    if (!map || !view || !towns) return;
    const names = townNames(map, towns, colors).addTo(map);
    return () => void map.removeLayer(names);
  }, [map, view, towns, colors]);
}

/** The web's map: outlines that ship with the app and towns from the ZIP code table, so it needs no tile service. */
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
  const [view, setView] = useState<LatLngBounds>();
  useTownNames(map, view);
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
    const followView = () => {
      setView(map.getBounds());
      reportSpan(map.getBounds());
    };
    const handlers = { moveend: followView, click: (event: LeafletMouseEvent) => pressMap(event) };
    followView();
    map.on(handlers);
    return () => void map.off(handlers).removeLayer(ground);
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
