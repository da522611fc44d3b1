import type { ComponentType } from "react";
import { StyleSheet, View } from "react-native";

import { useIsFocused } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import type { ScreenName, TabName } from "@peer-rental/core/links";

import { useSeeTab } from "@/features/notices/api/notices";
import type { StackParams } from "@/hooks/use-go";

import { HOME_SCREENS, SCREENS } from "./screens";
import { STACK_PROPS } from "./stack-props";

const Stack = createNativeStackNavigator<StackParams>();

export function TabStack({ route }: { route: { name: TabName } }) {
  useSeeTab(route.name);
  // In a browser the other tabs only lie behind this one, where the Tab key would still reach them.
  const inert = !useIsFocused();
  return (
    <View style={styles.tab} {...{ inert }}>
      <Stack.Navigator {...STACK_PROPS}>
        <Stack.Screen name="Home" component={HOME_SCREENS[route.name]} />
        {Object.entries(SCREENS).map(([name, screen]) => (
          <Stack.Screen key={name} name={name as ScreenName} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({ tab: { flex: 1 } });
