import { AccessibilityInfo } from "react-native";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { z } from "zod";

import { invalid, invalidFields } from "@peer-rental/core/api";

import { FormProblem } from "@/components/ui/form/form-problem";
import { TextField } from "@/components/ui/form/text-field";
import { PillButton } from "@/components/ui/pill-button";
import { AppProviders } from "@/lib/app-providers";

import { useSchemaForm } from "./use-schema-form";

const schema = z.object({ title: z.string().min(1, "Enter a title."), notes: z.string(), hidden: z.string() });
const SAVED = { title: "Trailer", notes: "Blue", hidden: "" };
const send = jest.fn();

function Editor({ saved = SAVED }) {
  const { control, submit } = useSchemaForm(schema, { defaultValues: saved, draft: "item" });
  return (
    <>
      <TextField control={control} name="title" label="Title" />
      <TextField control={control} name="notes" label="Notes" />
      <FormProblem control={control} />
      <PillButton label="Save" onPress={submit(send)} />
    </>
  );
}

async function open(saved = SAVED) {
  render(<Editor saved={saved} />, { wrapper: AppProviders });
  await act(async () => {});
}
const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const tap = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));
const values = () => ["Title", "Notes"].map((label) => screen.getByLabelText(label).props.value);
const draft = async () => JSON.parse(await AsyncStorage.getItem("draft:item"));
const notice = () => screen.queryByText("You have unsaved changes from earlier.");

beforeEach(() => send.mockReset());

test("a draft holds only what was changed, so another device's edit stands", async () => {
  await open();
  await type("Notes", "Blue, with a ramp");
  expect(await draft()).toEqual({ notes: "Blue, with a ramp" });
  expect(notice()).toBeNull();
  screen.unmount();

  await open({ ...SAVED, title: "Utility trailer" });
  expect(values()).toEqual(["Utility trailer", "Blue, with a ramp"]);
  expect(notice()).toBeTruthy();
  await tap("Save");
  expect(send.mock.calls[0][1]).toEqual({ notes: "Blue, with a ramp" });
  expect([await draft(), notice()]).toEqual([null, null]);
});

test("an open form follows what is saved, except where the user has typed", async () => {
  await open();
  await type("Notes", "Mine");
  await act(async () => screen.rerender(<Editor saved={{ ...SAVED, title: "Theirs", notes: "Theirs" }} />));
  expect(values()).toEqual(["Theirs", "Mine"]);
  expect(await draft()).toEqual({ notes: "Mine" });
});

test("a change that is typed back leaves no draft", async () => {
  await open();
  await type("Notes", "Red");
  await type("Notes", "Blue");
  expect(await draft()).toBeNull();
});

test("a draft with every field, as 0.1.0 kept it, opens and can be discarded", async () => {
  await AsyncStorage.setItem("draft:item", JSON.stringify({ ...SAVED, notes: "Red" }));
  await open();
  expect(values()).toEqual(["Trailer", "Red"]);
  await tap("Discard changes");
  expect(values()).toEqual(["Trailer", "Blue"]);
  expect([await draft(), notice()]).toEqual([null, null]);
});

test("a draft that can't be read is ignored", async () => {
  await AsyncStorage.setItem("draft:item", '{"notes":');
  await open();
  expect(values()).toEqual(["Trailer", "Blue"]);
});

test.each([
  ["is refused", () => Promise.reject(invalid("notes", "Too long."))],
  ["is called off", async () => false],
])("the draft stays when the save %s", async (_name, outcome) => {
  send.mockImplementation(outcome);
  await open();
  await type("Notes", "Red");
  await tap("Save");
  expect(await draft()).toEqual({ notes: "Red" });
});

test("a double tap sends once", async () => {
  await open();
  await act(async () => [1, 2].forEach(() => fireEvent.press(screen.getByRole("button", { name: "Save" }))));
  expect(send).toHaveBeenCalledTimes(1);
});

test.each(["hidden", "unknown"])("a refusal at a field that is %s is shown and read out", async (path) => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibilityWithOptions").mockClear();
  const problems = [
    { path: "title", message: "That title is taken." },
    { path, message: "The item is still out." },
  ];
  send.mockRejectedValue(invalidFields(problems));
  await open();
  await tap("Save");
  for (const { message } of problems) {
    await waitFor(() => expect(screen.getByText(message)).toBeTruthy());
    expect(announce).toHaveBeenCalledWith(message, { queue: true });
  }
  expect(screen.queryByText("Check the fields marked in red.")).toBeNull();
});
