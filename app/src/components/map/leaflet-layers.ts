import { type Layer, type Map as LeafletMap, circle, divIcon, geoJSON, layerGroup, marker } from "leaflet";
import { feature, mesh } from "topojson-client";
import atlas from "us-atlas/counties-10m.json";

import { TARGET, type Theme } from "@/lib/theme";

import { METRES_PER_MILE, type MapCircle, type MapPin, pinColors, pinLevel } from "./map-props";

type Colors = Theme["colors"];

const COUNTY_NAMES_FROM_ZOOM = 8;
/** Leaflet's lowest pane, which puts the outlines under the circles whichever is drawn first. */
const GROUND = { pane: "tilePane", interactive: false };

const { counties, states, nation } = atlas.objects;
const land = feature(atlas, nation);
const [countyLines, stateLines] = [counties, states].map((areas) => mesh(atlas, areas, (a, b) => a !== b));
const countyCentres = feature(atlas, counties).features.map((county) => ({
  name: county.properties.name,
  bounds: geoJSON(county).getBounds(),
}));

/** An icon built from elements, because Leaflet would read a string as HTML. */
function textIcon(text: string, style: Partial<CSSStyleDeclaration>) {
  const label = Object.assign(document.createElement("span"), { textContent: text });
  Object.assign(label.style, {
    position: "absolute",
    top: "50%",
    left: "50%",
    transform: "translate(-50%, -50%)",
    whiteSpace: "nowrap",
    ...style,
  });
  return divIcon({ html: label, className: "", iconSize: [TARGET, TARGET] });
}

export const outlines = (colors: Colors): Layer =>
  layerGroup([
    geoJSON(land, { ...GROUND, style: { stroke: false, fillColor: colors.card, fillOpacity: 1 } }),
    geoJSON(countyLines, { ...GROUND, style: { color: colors.outlineVariant, weight: 1 } }),
    geoJSON(stateLines, { ...GROUND, style: { color: colors.outline, weight: 1.5 } }),
  ]);

export function countyNames(map: LeafletMap, colors: Colors): Layer[] {
  if (map.getZoom() < COUNTY_NAMES_FROM_ZOOM) return [];
  const view = map.getBounds();
  return countyCentres
    .filter(({ bounds }) => bounds.isValid() && view.contains(bounds.getCenter()))
    .map(({ name, bounds }) =>
      marker(bounds.getCenter(), { ...GROUND, keyboard: false, icon: textIcon(name, { color: colors.muted }) }),
    );
}

export const circleLayer = ({ lat, lng, miles, hollow }: MapCircle, colors: Colors): Layer =>
  circle([lat, lng], {
    radius: miles * METRES_PER_MILE,
    color: colors.primary,
    weight: hollow ? 1 : 1.5,
    dashArray: hollow ? "3 5" : undefined,
    fillOpacity: hollow ? 0 : 0.08,
    interactive: false,
  });

export function pinLayer(pin: MapPin, colors: Colors, onPress?: () => void): Layer {
  const { fill, text } = pinColors(colors, pin.look);
  const icon = textIcon(pin.label, {
    background: fill,
    color: text,
    border: `1px solid ${text}`,
    borderRadius: "14px",
    padding: "3px 8px",
    fontSize: "13px",
    fontWeight: "700",
  });
  const isButton = onPress !== undefined;
  const layer = marker([pin.lat, pin.lng], {
    icon,
    interactive: isButton,
    keyboard: isButton,
    zIndexOffset: 1000 * pinLevel(pin),
  });
  if (!isButton) return layer;
  return layer
    .on("add", () => layer.getElement()?.setAttribute("aria-label", pin.spokenLabel ?? pin.label))
    .on("click", onPress)
    .on("keypress", ({ originalEvent }) => ["Enter", " "].includes(originalEvent.key) && onPress());
}
