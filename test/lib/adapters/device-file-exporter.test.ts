// The mocks follow the native sources of expo-file-system. No test here runs its native code.
import { Directory } from "expo-file-system";
import { Platform } from "react-native";

import { createDeviceFileExporter } from "@/lib/adapters/device-file-exporter";
import { getFile } from "@/lib/adapters/device-files";

jest.mock("react-native", () => ({ Platform: {} }));
jest.mock("expo-sharing", () => ({}));
jest.mock("@/lib/adapters/device-files", () => ({ getFile: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: jest.fn((directory, name) => ({ exists: directory.fileNames.includes(name) })),
}));

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

describe.each([
  ["ios", "ERR_FILE_PICKING_CANCELLED", "ERR_UNEXPECTED"],
  ["android", "ERR_PICKER_CANCELLED", "ERR_DESTINATION_ALREADY_EXISTS"],
])("saveToDirectory on %s", (platform, cancelledCode, conflictCode) => {
  const saveFile = () => createDeviceFileExporter().saveToDirectory("cache/Bottles.csv");
  let directory;
  let sourceFile;

  beforeEach(() => {
    Platform.OS = platform;
    directory = { fileNames: ["Bottles.csv", "Bottles (2).csv"] };
    sourceFile = {
      name: "Bottles.csv",
      extension: ".csv",
      rename: (name) => (sourceFile.name = name),
      copy: async ({ fileNames }) => {
        if (fileNames.includes(sourceFile.name)) throw createCodedError(conflictCode);
        fileNames.push(sourceFile.name);
      },
    };
    getFile.mockReturnValue(sourceFile);
    Directory.pickDirectoryAsync.mockResolvedValue(directory);
  });

  it("numbers the copy instead of overwriting", async () => {
    await saveFile();

    expect(directory.fileNames).toEqual(["Bottles.csv", "Bottles (2).csv", "Bottles (3).csv"]);
  });

  it("leaves the source under its own name", async () => {
    await saveFile();

    expect(sourceFile.name).toBe("Bottles.csv");
  });

  it("reports a cancelled picker", async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(createCodedError(cancelledCode));

    expect(await saveFile()).toBe("cancelled");
  });

  it("rejects when the copy fails", async () => {
    sourceFile.copy = () => Promise.reject(createCodedError("ERR_UNABLE_TO_COPY"));

    await expect(saveFile()).rejects.toThrow("ERR_UNABLE_TO_COPY");
  });
});
