import { Text } from "react-native-paper";

import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";

import { useIdentityCheck } from "../api/identity";
import { IdentityStep } from "./identity-step";

export const RenterIdentity = () => (
  <Loaded query={useIdentityCheck()}>
    {({ check }) => (
      <ScrollBody>
        <Text variant="bodyLarge">
          Some owners rent only to people whose ID we have checked. They see “ID verified” by your name, and never the
          ID itself.
        </Text>
        <IdentityStep check={check} purpose="renting" />
      </ScrollBody>
    )}
  </Loaded>
);
