import type { CSSProperties, ReactNode } from "react";

const FOOT_OF_WINDOW: CSSProperties = { inset: "auto 0 0", width: "100%", border: 0, padding: 0, overflow: "visible" };

const raise = (layer: HTMLElement | null) => layer?.showPopover?.();

/** A Modal lies over the whole app, whatever its order. Only the browser's top layer is higher. */
export const TopLayer = ({ children }: { children: ReactNode }) => (
  <div ref={raise} popover="manual" style={FOOT_OF_WINDOW}>
    {children}
  </div>
);
