import { MD3DarkTheme, MD3LightTheme, useTheme } from "react-native-paper";

export const GUTTER = 16;
export const GAP = 8;
export const RADIUS = 12;
/** The least width and height of anything that can be tapped. */
export const TARGET = 44;
/** How far text grows where its room is fixed: in bars, badges and charts. */
export const TIGHT_TEXT_SCALE = 1.2;
/** On a tablet or a desktop window, the app keeps to a column this wide. */
export const COLUMN_WIDTH = 720;

export const lightTheme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: "#005AC2",
    primaryContainer: "#D8E2FF",
    onPrimaryContainer: "#001A42",
    inversePrimary: "#ADC6FF",
    secondary: "#575E71",
    secondaryContainer: "#DBE2F9",
    onSecondaryContainer: "#141B2C",
    tertiary: "#785A00",
    tertiaryContainer: "#FFDF9A",
    onTertiaryContainer: "#251A00",
    error: "#B91A24",
    background: "#FEFBFF",
    surface: "#FEFBFF",
    surfaceVariant: "#E1E2EC",
    onSurfaceVariant: "#44474F",
    outline: "#74777F",
    outlineVariant: "#C4C6D0",
    elevation: {
      level0: "transparent",
      level1: "#F1F3FC",
      level2: "#EAEEFA",
      level3: "#E2E9F8",
      level4: "#E0E8F8",
      level5: "#DAE5F7",
    },
    header: "#005AC2",
    onHeader: "#FFFFFF",
    card: "#F1F3FC",
    muted: "#575E71",
    success: "#146C2E",
    successContainer: "#C9F0CF",
    onSuccessContainer: "#00210A",
  },
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: "#ADC6FF",
    onPrimary: "#002E6A",
    primaryContainer: "#004395",
    onPrimaryContainer: "#D8E2FF",
    inversePrimary: "#005AC2",
    secondary: "#BFC6DC",
    secondaryContainer: "#3F4759",
    onSecondaryContainer: "#DBE2F9",
    tertiary: "#F2C04A",
    tertiaryContainer: "#5A4300",
    onTertiaryContainer: "#FFDF9A",
    error: "#FFB3AE",
    background: "#121318",
    surface: "#121318",
    surfaceVariant: "#33363F",
    onSurfaceVariant: "#C4C6D0",
    outline: "#8E9099",
    outlineVariant: "#44474F",
    elevation: {
      level0: "transparent",
      level1: "#1E212B",
      level2: "#232733",
      level3: "#282D3B",
      level4: "#2A2F3E",
      level5: "#2D3343",
    },
    header: "#0B2F66",
    onHeader: "#FFFFFF",
    card: "#1E212B",
    muted: "#BFC6DC",
    success: "#86D993",
    successContainer: "#0F4D22",
    onSuccessContainer: "#C9F0CF",
  },
};

export const useColors = () => useTheme<Theme>().colors;
