import { useState } from "react";
import { Text } from "react-native";

import { screen } from "@testing-library/react-native";

import { placeRoutes } from "@peer-rental/core/places";

import { apiQueryOptions, useApiQuery } from "@/hooks/use-api-query";
import { queryClient } from "@/lib/query-client";
import { fakeApi } from "@/testing/fake-api";
import { renderScreen } from "@/testing/render-screen";

import { Loaded } from "./loaded";

const INPUT = { params: { zip: "78704" } };
const placeNamed = (city) => ({ zip: "78704", city, lat: 30, lng: -97 });

function Form({ city }) {
  const [startingValue] = useState(city);
  return <Text>{startingValue}</Text>;
}
const FormScreen = () => (
  <Loaded fresh query={useApiQuery(placeRoutes.lookUp, INPUT)}>
    {({ city }) => <Form city={city} />}
  </Loaded>
);

beforeEach(() => {
  queryClient.setQueryData(apiQueryOptions(placeRoutes.lookUp, INPUT).queryKey, placeNamed("Cached"));
  fakeApi.on(placeRoutes.lookUp, () => placeNamed("Current"));
});

test("a form starts from the server's answer, not from an older copy", async () => {
  renderScreen(<FormScreen />);
  expect(await screen.findByText("Current")).toBeTruthy();
});

test("without the server it starts from the copy", async () => {
  fakeApi.isReachable = false;
  renderScreen(<FormScreen />);
  expect(await screen.findByText("Cached")).toBeTruthy();
});
