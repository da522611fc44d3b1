import type { KeyboardEvent } from "react";
import { View } from "react-native";

import type { ArrowKeysProps } from "./arrow-keys";

/** Moves the focus between the cells inside it, so that a grid is one stop for the Tab key and not hundreds. */
export function ArrowKeys({ stride, ...view }: ArrowKeysProps) {
  const steps: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1, ArrowUp: -stride, ArrowDown: stride };

  function onKeyDown(event: KeyboardEvent<HTMLElement>) {
    const step = steps[event.key];
    const focused = (event.target as HTMLElement).dataset.cell;
    if (!step || focused === undefined) return;
    event.preventDefault();
    for (let position = Number(focused) + step; ; position += step) {
      const cell = event.currentTarget.querySelector<HTMLElement>(`[data-cell="${position}"]`);
      if (cell?.ariaDisabled !== "true") return cell?.focus();
    }
  }

  return <View {...view} {...{ onKeyDown }} />;
}

/** The props that make a control a cell of the `ArrowKeys` around it. */
export const arrowCell = (position: number, isTabStop: boolean): object => ({
  dataSet: { cell: position },
  tabIndex: isTabStop ? 0 : -1,
});
