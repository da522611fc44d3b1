import {
  type Bounds,
  type Layer,
  type Map as LeafletMap,
  bounds,
  circle,
  divIcon,
  geoJSON,
  layerGroup,
  marker,
} from "leaflet";
import { feature, mesh } from "topojson-client";
import atlas from "us-atlas/counties-10m.json";

import type { Town } from "@peer-rental/core/places";

import { TARGET, type Theme } from "@/lib/theme";

import { METRES_PER_MILE, type MapCircle, type MapPin, pinColors, pinLevel } from "./map-props";

type Colors = Theme["colors"];

/** Roughly the room that a letter of a town's name takes, in pixels. */
const LETTER = { width: 8, height: 26 };
/** A name sits this far below its town, clear of a pin on the town itself. */
const NAME_DROP = 22;
/** Leaflet's lowest pane, which puts the outlines under the circles whichever is drawn first. */
const GROUND = { pane: "tilePane", interactive: false };

const { counties, states, nation } = atlas.objects;
const land = feature(atlas, nation);
const [countyLines, stateLines] = [counties, states].map((areas) => mesh(atlas, areas, (a, b) => a !== b));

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

/** The towns come largest first, and a name that would run into a larger town's is left out. */
export function townNames(map: LeafletMap, towns: Town[], colors: Colors): Layer {
  const taken: Bounds[] = [];
  const style = { color: colors.muted, fontSize: "13px", marginTop: `${NAME_DROP}px` };
  const names = towns.flatMap(({ name, lat, lng }) => {
    const middle = map.project([lat, lng]);
    const reach: [number, number] = [((name.length + 2) * LETTER.width) / 2, LETTER.height / 2];
    const box = bounds(middle.subtract(reach), middle.add(reach));
    if (taken.some((other) => other.intersects(box))) return [];
    taken.push(box);
    return [
      marker([lat, lng], { pane: "shadowPane", interactive: false, keyboard: false, icon: textIcon(name, style) }),
    ];
  });
  return layerGroup(names);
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
