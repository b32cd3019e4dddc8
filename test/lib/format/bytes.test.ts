import { formatByteCount } from "@/lib/format/bytes";

it.each([
  [0, "0 KB"],
  [1, "1 KB"],
  [999 * 1024, "999 KB"],
  [1000 * 1024, "1 MB"],
  [4.2 * 1024 ** 2, "4.2 MB"],
  [25 * 1024 ** 2, "25 MB"],
  [999.7 * 1024 ** 2, "1 GB"],
  [1.5 * 1024 ** 3, "1.5 GB"],
])("formats %d bytes as %s", (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText.replace(" ", "\u00a0"));
});
