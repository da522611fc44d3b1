import { StyleSheet } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { Column, Row } from "@/components/ui/stack";
import { useGo } from "@/hooks/use-go";
import { GAP, RADIUS, useColors } from "@/lib/theme";

const TOOLS = [
  { screen: "Fleet", icon: "calendar-multiple" },
  { screen: "Payouts", icon: "bank-outline" },
  { screen: "Quotes", icon: "file-document-edit-outline" },
  { screen: "Service", icon: "wrench-outline" },
  { screen: "Storefront", icon: "storefront-outline" },
  { screen: "Tracking", icon: "crosshairs-gps" },
  { screen: "Marketing", icon: "bullhorn-outline" },
  { screen: "Agents", icon: "robot-outline" },
] as const;

export function OwnerTools() {
  const go = useGo();
  const colors = useColors();
  return (
    <Row wrap gap={0} style={[styles.grid, { backgroundColor: colors.card }]}>
      {TOOLS.map(({ screen, icon }) => (
        <TouchableRipple key={screen} role="button" onPress={() => go.navigate(screen)} style={styles.cell}>
          <Column gap={4} style={styles.tool}>
            <Icon source={icon} size={24} color={colors.primary} />
            <Text variant="labelMedium">{screen}</Text>
          </Column>
        </TouchableRipple>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { borderRadius: RADIUS, overflow: "hidden", paddingVertical: 4 },
  // Four to a row, or fewer where large text needs the room.
  cell: { flexGrow: 1, minWidth: "25%" },
  tool: { alignItems: "center", paddingHorizontal: 2, paddingVertical: GAP },
});
