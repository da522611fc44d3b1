declare module "us-atlas/counties-10m.json" {
  import type { GeometryCollection, Topology } from "topojson-specification";

  const atlas: Topology<Record<"counties" | "states" | "nation", GeometryCollection<{ name: string }>>>;
  export default atlas;
}
