// The mocks follow the native sources of expo-image-picker. No test here runs its native code.
import { launchImageLibraryAsync } from "expo-image-picker";

import { createDevicePhotoPicker } from "@/lib/adapters/device-photo-picker";

const mockFileUris = new Set();

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({ delete: () => mockFileUris.delete(uri) })),
}));
jest.mock("@/lib/adapters/device-files", () => ({}));
jest.mock("@/lib/adapters/photo-encoding", () => ({ encodePhoto: async () => ({}) }));

function pickPhoto(uri) {
  mockFileUris.add(uri);
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri }] });
  return createDevicePhotoPicker().pickPhotos("library", 1);
}

it("deletes the picker's copy of a photo", async () => {
  const uri = "file:///cache/ImagePicker/copy.jpg";

  await pickPhoto(uri);

  expect(mockFileUris).not.toContain(uri);
});

it("keeps the user's original when Android returns it in place of a copy", async () => {
  const uri = "content://provider/document/original";

  await pickPhoto(uri);

  expect(mockFileUris).toContain(uri);
});
