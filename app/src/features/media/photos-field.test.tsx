import { useForm } from "react-hook-form";
import { Linking } from "react-native";

import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { z } from "zod";

import { mediaRoutes } from "@peer-rental/core/media";

import { ActionBar } from "@/components/ui/action-bar";
import { FormProblem } from "@/components/ui/form/form-problem";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { fakeApi } from "@/testing/fake-api";
import { renderScreen } from "@/testing/render-screen";

import { PhotosField } from "./components/photos-field";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn() },
}));

const picker = jest.mocked(ImagePicker);
const resize = jest.fn();
const saveAsync = jest.fn(async () => ({ uri: "file:///small.jpg" }));
const HEIC = { uri: "file:///IMG_1.HEIC", width: 3024, height: 4032 };
let photos: () => string[];

function Editor({ start = [] }) {
  const { control, getValues } = useForm({ defaultValues: { photos: start } });
  // eslint-disable-next-line react-hooks/globals -- lets the test read the form
  photos = () => getValues("photos");
  return <PhotosField cover control={control} name="photos" label="Photos" max={3} />;
}
const tap = async (name) => userEvent.press(await screen.findByRole("button", { name }));

beforeEach(() => {
  jest.clearAllMocks();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue({ assets: [HEIC] });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ resize, renderAsync: async () => ({ saveAsync }) });
  fakeApi.on(mediaRoutes.upload, () => ({ url: `/media/${fakeApi.calls.length}` }));
});

test("a HEIC from the library goes up as a small JPEG, and can be made the cover", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [HEIC] });
  renderScreen(<Editor start={["/media/old"]} />);
  await tap("Add photos (1/3)");
  await tap("Make photo 2 the cover");

  expect(photos()).toEqual(["/media/1", "/media/old"]);
  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith({ allowsMultipleSelection: true, selectionLimit: 2 });
  expect(resize).toHaveBeenCalledWith({ height: 1600 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
});

test("a photo just taken outlasts a lost connection", async () => {
  fakeApi.isReachable = false;
  renderScreen(<Editor />);
  await tap("Take a photo");
  await screen.findByText("Photo not uploaded");
  fakeApi.isReachable = true;
  await tap("Try again");
  await waitFor(() => expect(photos()).toHaveLength(1));
});

test.each([
  [
    "Take a photo",
    () => picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false }),
    "Camera access is off",
  ],
  [
    "Add photos (0/3)",
    () => picker.launchImageLibraryAsync.mockRejectedValueOnce({ code: "ERR_USER_REJECTED_PERMISSIONS" }),
    "Photo access is off",
  ],
])("%s, when denied, explains and leads to settings", async (button, deny, title) => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  deny();
  renderScreen(<Editor />);
  await tap(button);
  await screen.findByText(title);
  await tap("Open settings");

  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  expect(fakeApi.calls).toEqual([]);
});

test("a form is not sent without the photos that are still uploading", async () => {
  const send = jest.fn();
  function Report() {
    const { control, submit } = useSchemaForm(z.object({ photos: z.array(z.string()) }), {
      defaultValues: { photos: [] },
    });
    return (
      <ActionBar primary={{ label: "Send", onPress: submit(send) }}>
        <PhotosField control={control} name="photos" label="Photos" max={3} />
        <FormProblem control={control} />
      </ActionBar>
    );
  }
  let finishUpload;
  fakeApi.on(mediaRoutes.upload, () => new Promise((resolve) => (finishUpload = resolve)));
  renderScreen(<Report />);
  await tap("Take a photo");
  await tap("Send");
  await screen.findByText(/still uploading/);
  expect(send).not.toHaveBeenCalled();

  await act(async () => finishUpload({ url: "/media/slow" }));
  await waitFor(() => expect(screen.queryByText(/still uploading/)).toBeNull());
  await tap("Send");
  await waitFor(() => expect(send).toHaveBeenCalledWith({ photos: ["/media/slow"] }, expect.anything()));
});
