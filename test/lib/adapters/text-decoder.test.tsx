import { ensureString } from "ensure-string";

const WINDOWS_1252_BYTES = Uint8Array.of(0x35, 0x80);
const UTF_16_BYTES = Uint8Array.of(0xff, 0xfe, 0x71, 0x5c);

/** Hides Node's Buffer, which a phone lacks and which makes the decoder take Node's code path. */
function loadAsOnPhone() {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual("@/lib/adapters/text-decoder");
  } finally {
    globalThis.Buffer = nodeBuffer;
  }
}

it("replaces Expo's UTF-8 decoder with one that reads Excel's encodings", () => {
  expect(() => ensureString(WINDOWS_1252_BYTES)).toThrow("Unknown encoding");

  loadAsOnPhone().installTextDecoder();

  expect([ensureString(WINDOWS_1252_BYTES), ensureString(UTF_16_BYTES)]).toEqual(["5€", "山"]);
});
