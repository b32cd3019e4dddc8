// The mocks follow the native sources of the two Expo modules. No test here runs their native code.
import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

import { createDeviceFilePicker } from "@/lib/adapters/device-file-picker";

/** File sizes by URI. */
const mockFileSizes = new Map();

jest.mock("react-native", () => ({ Platform: {} }));
jest.mock("expo-crypto", () => ({ randomUUID: () => "id" }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system/legacy", () => ({
  copyAsync: async ({ from, to }) => mockFileSizes.set(to, mockFileSizes.get(from)),
}));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "cache" },
  File: jest.fn((...segments) => {
    const uri = segments.join("/");
    const file = {
      uri,
      size: mockFileSizes.get(uri),
      parentDirectory: { create: jest.fn() },
      delete: () => mockFileSizes.delete(uri),
      copy: async (destination) =>
        mockFileSizes.set(destination.uri, uri === "content://pipe" ? 0 : file.size),
      move: (destination) => file.copy(destination).then(file.delete),
    };
    return file;
  }),
}));

function pickFile(platform, asset, maxBytes) {
  Platform.OS = platform;
  mockFileSizes.clear();
  mockFileSizes.set(asset.uri, 100);
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "../Bottles.csv", ...asset }] });
  return createDeviceFilePicker().pickFile(maxBytes);
}

it.each(["ios", "android"])("keeps the picked name out of the path on %s", async (platform) => {
  const { file } = await pickFile(platform, { uri: "picked", size: 100 }, 100);

  expect(file).toEqual({
    path: expect.stringMatching(/^cache\/temporary\/[\w-]+\/picked-file$/),
    name: "../Bottles.csv",
    sizeBytes: 100,
  });
});

it("copies all of a file that an Android provider streams through a pipe", async () => {
  const { file } = await pickFile("android", { uri: "content://pipe", size: 100 }, 100);

  expect(file.sizeBytes).toBe(100);
});

it("deletes the iOS picker's copy of a file that is too large", async () => {
  const { status } = await pickFile("ios", { uri: "file:///cache/copy", size: 100 }, 99);

  expect(status).toBe("tooLarge");
  expect(mockFileSizes.size).toBe(0);
});

it.each([100, undefined])(
  "leaves only the original of a large Android file whose reported size is %s",
  async (size) => {
    const { status } = await pickFile("android", { uri: "content://original", size }, 99);

    expect(status).toBe("tooLarge");
    expect([...mockFileSizes.keys()]).toEqual(["content://original"]);
  },
);

it("reports a cancelled picker", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createDeviceFilePicker().pickFile(100)).toEqual({ status: "cancelled" });
});
