import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { NativeStackHeaderProps } from "@react-navigation/native-stack";

import { IconAction } from "@/components/ui/icon-action";
import { Row } from "@/components/ui/stack";
import { AccountButton } from "@/features/accounts/components/account-button";
import { askToSignIn, useIsVisitor, useVisit } from "@/features/accounts/visit";
import { InboxButton } from "@/features/notices/components/inbox-button";
import { DemoButton } from "@/features/sandbox/components/demo-button";
import { TARGET, TIGHT_TEXT_SCALE, useColors } from "@/lib/theme";

const SignInButton = () => (
  <IconAction
    icon="account-circle-outline"
    label="Sign in or join"
    color={useColors().onHeader}
    onPress={() => askToSignIn({ reason: "Sign in to book, or to list your own equipment." })}
  />
);

export function Header({ navigation, route, options, back }: NativeStackHeaderProps) {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const isVisitor = useIsVisitor();
  const isHome = route.name === "Home";
  // Both sides keep the same room, so that the title is centred.
  const side = [styles.side, { minWidth: isHome || options.headerRight ? 2 * TARGET : TARGET }];
  return (
    <Row
      gap={0}
      role="banner"
      style={[styles.header, { backgroundColor: colors.header, paddingTop: top, minHeight: top + 56 }]}
    >
      <Row gap={0} style={side}>
        {isHome && isVisitor ? (
          <IconAction
            icon="arrow-left"
            label="Back"
            color={colors.onHeader}
            onPress={() => useVisit.setState({ isLooking: false })}
          />
        ) : isHome ? (
          <>
            <AccountButton />
            <DemoButton onPress={() => navigation.navigate("Demo")} />
          </>
        ) : back ? (
          <IconAction icon="arrow-left" label="Back" color={colors.onHeader} onPress={() => navigation.goBack()} />
        ) : null}
      </Row>
      <Text
        role="heading"
        variant="titleMedium"
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={[styles.title, { color: colors.onHeader }]}
      >
        {options.title}
      </Text>
      <Row gap={0} style={[side, styles.right]}>
        {options.headerRight?.({ canGoBack: Boolean(back) })}
        {isHome && (isVisitor ? <SignInButton /> : <InboxButton />)}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 6 },
  side: { flexGrow: 1, flexBasis: 0 },
  right: { justifyContent: "flex-end" },
  title: { flexShrink: 1, fontSize: 17, textAlign: "center" },
});
