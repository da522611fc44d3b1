import type { ReactNode } from "react";

/** Stays above sheets and dialogs. On a phone it is enough to come after the portal host that holds them. */
export const TopLayer = ({ children }: { children: ReactNode }) => children;
