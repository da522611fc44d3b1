import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Portrait } from "@/components/ui/portrait";
import { useGo } from "@/hooks/use-go";
import { TARGET } from "@/lib/theme";

import { useMeQuery } from "../api/account";

export function AccountButton() {
  const go = useGo();
  const { data: me } = useMeQuery();
  if (!me) return null;
  return (
    <TouchableRipple
      role="button"
      aria-label="Account"
      borderless
      onPress={() => go.navigate("Account")}
      style={styles.target}
    >
      <Portrait person={me} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { width: TARGET, height: TARGET, borderRadius: TARGET / 2, alignItems: "center", justifyContent: "center" },
});
