import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";

import { reportRoutes } from "@peer-rental/core/reports";

import { fakeApi } from "@/testing/fake-api";
import { renderScreen } from "@/testing/render-screen";

import { EarningsCard } from "./earnings-card";

const mockWrite = jest.fn();
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: jest.fn((folder, name) => ({ uri: `${folder}/${name}`, create: jest.fn(), write: mockWrite })),
}));

test("on a phone the chart speaks its figures, and a statement goes to the share sheet", async () => {
  fakeApi.on(reportRoutes.statement, ({ query }) => `\uFEFF"${query.year}"`);
  const months = [
    { month: "2027-05", earned: 0 },
    { month: "2027-06", earned: 120_049 },
  ];
  renderScreen(<EarningsCard months={months} statementYears={[2027]} />);
  expect(screen.getByLabelText("Earnings by month. May: $0, Jun: $1,200")).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("button", { name: "2027 statement (CSV)" }));
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith("file:///cache/statement-2027.csv", expect.anything()));
  expect(mockWrite).toHaveBeenCalledWith(new TextEncoder().encode('\uFEFF"2027"'));
});
