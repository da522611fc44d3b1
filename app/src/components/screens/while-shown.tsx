import type { ReactNode } from "react";

/** On a phone, a covered screen keeps its size, so its list has nothing to guard against. */
export const WhileShown = ({ children }: { children: ReactNode }) => children;
