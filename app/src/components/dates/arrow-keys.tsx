import { View, type ViewProps } from "react-native";

export interface ArrowKeysProps extends ViewProps {
  /** How many cells the up and down keys move by. */
  stride: number;
}

/** Phones move between controls by themselves. See the web twin. */
export const ArrowKeys = ({ stride, ...view }: ArrowKeysProps) => <View {...view} />;

export const arrowCell = (_position: number, _isTabStop: boolean): object => ({});
