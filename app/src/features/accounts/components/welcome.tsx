import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Image } from "expo-image";

import { ActionBar } from "@/components/ui/action-bar";
import { Column, Fill, Row } from "@/components/ui/stack";
import { Muted } from "@/components/ui/typography";
import { GUTTER, RADIUS, useColors } from "@/lib/theme";

import mark from "../../../../assets/mark.png";
import { useMarketplace } from "../api/marketplace";

const GEAR = ["truck-trailer", "hammer-wrench", "kayaking", "excavator", "tent", "camera"];

const PROMISES = [
  {
    icon: "map-marker-radius",
    title: "The best price nearby",
    note: "Trailers, tools and gear for any job.",
  },
  { icon: "shield-check", title: "Every rental is protected", note: "Damage and loss are covered up to $10,000." },
  { icon: "cash-multiple", title: "Earn from what you own", note: "You set the rates and the dates." },
];

interface WelcomeProps {
  shortcuts?: ReactNode;
  onStart: () => void;
  onLookAround: () => void;
}

export function Welcome({ shortcuts, onStart, onLookAround }: WelcomeProps) {
  const colors = useColors();
  const { name } = useMarketplace();
  const { top, bottom } = useSafeAreaInsets();
  const onHero = [styles.centred, { color: colors.onHeader }];
  return (
    <View role="main" style={[styles.screen, { paddingBottom: bottom }]}>
      <View style={{ height: top, backgroundColor: colors.header }} />
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.content}>
        <Column style={[styles.hero, { backgroundColor: colors.header }]}>
          <Image source={mark} accessibilityLabel="" style={styles.mark} />
          <Text variant="titleMedium" style={onHero}>
            {name}
          </Text>
          <Text role="heading" variant="headlineLarge" style={[onHero, styles.headline]}>
            Rent it from a neighbor
          </Text>
          <Row wrap style={styles.gear}>
            {GEAR.map((icon) => (
              <Icon key={icon} source={icon} size={30} color={colors.onHeader} />
            ))}
          </Row>
        </Column>
        <Column gap={20} style={styles.body}>
          {shortcuts}
          {PROMISES.map(({ icon, title, note }) => (
            <Row key={title} gap={GUTTER}>
              <View style={[styles.badge, { backgroundColor: colors.primaryContainer }]}>
                <Icon source={icon} size={26} color={colors.onPrimaryContainer} />
              </View>
              <Fill gap={0}>
                <Text variant="titleMedium">{title}</Text>
                <Muted>{note}</Muted>
              </Fill>
            </Row>
          ))}
        </Column>
      </ScrollView>
      <ActionBar
        secondary={{ label: "Look around", onPress: onLookAround }}
        primary={{ label: "Sign in or join", onPress: onStart }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: 24,
    borderBottomLeftRadius: 28,
    borderBottomRightRadius: 28,
  },
  mark: { width: 128, height: 128 },
  gear: { gap: GUTTER, justifyContent: "center", marginTop: GUTTER, opacity: 0.75 },
  centred: { textAlign: "center" },
  headline: { fontWeight: "700" },
  body: { paddingHorizontal: GUTTER, paddingVertical: 24 },
  badge: { padding: 11, borderRadius: RADIUS },
});
