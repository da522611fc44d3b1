import type { ReactElement } from "react";

import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render } from "@testing-library/react-native";

import { type User, accountRoutes } from "@peer-rental/core/accounts";

import { PromptHost } from "@/components/ui/overlay/prompt-host";
import { ToastHost } from "@/components/ui/overlay/toast-host";
import { apiQueryOptions } from "@/hooks/use-api-query";
import { AppProviders } from "@/lib/app-providers";
import { queryClient } from "@/lib/query-client";
import { useSession } from "@/lib/session";

import { records } from "./marketplace";

export const SAMPLE_USER: User = {
  id: "00000000-0000-7000-8000-000000000001",
  displayName: "Sample renter",
  avatarUrl: null,
  idVerified: false,
  rating: 0,
  reviewCount: 0,
  contact: "renter@example.com",
  zip: "78704",
  city: "Austin, TX",
  lat: 30.24,
  lng: -97.77,
  isOwner: false,
  isAdmin: false,
  payoutAccountId: null,
  paymentCustomerId: null,
  createdAt: "2027-01-01T00:00:00Z",
};

const Stack = createNativeStackNavigator();

export function signIn(user: Partial<User> = {}) {
  const me = { ...SAMPLE_USER, ...user };
  useSession.setState({ token: "test-token" });
  records.users = [me, ...records.users.filter(({ id }) => id !== me.id)];
  records.sessions.set("test-token", me);
  queryClient.setQueryData(apiQueryOptions(accountRoutes.me, {}).queryKey, { ...me });
}

/** Renders `element` as a screen of the app, signed in, against the fake API. */
export function renderScreen(element: ReactElement, user: Partial<User> = {}) {
  signIn(user);
  return render(
    <AppProviders>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Home">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
      <PromptHost />
      <ToastHost />
    </AppProviders>,
  );
}
