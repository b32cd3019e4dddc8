import fc from "fast-check";

import { createErrorEvent } from "@/lib/diagnostics/error-event";
import { UserFacingError } from "@/lib/domain/errors";

const HERMES_FRAMES = [
  "    at logDram (address at /var/containers/Bundle/Application/5F2C/main.jsbundle:1:48213)",
  "    at map (native)",
  "    at anonymous (address at index.android.bundle:1:907)",
].join("\n");
const EXPECTED_FRAMES = ["logDram@1:48213", "anonymous@1:907"];

function createHermesError(message) {
  const error = new TypeError(message);
  error.stack = `${String(error)}\n${HERMES_FRAMES}`;
  return error;
}

it("keeps only the class, function names and positions, whatever the message holds", () => {
  const lineArbitrary = fc.oneof(
    fc.string({ unit: "grapheme" }),
    fc.constantFrom("    at Cellar (shelf:2:14)", "TypeError", ": "),
  );
  fc.assert(
    fc.property(fc.array(lineArbitrary), (messageLines) => {
      expect(createErrorEvent("crash", createHermesError(messageLines.join("\n")))).toEqual({
        type: "crash",
        errorName: "TypeError",
        stackFrames: EXPECTED_FRAMES,
      });
    }),
  );
});

it("drops a stack in which the message cannot be found", () => {
  const error = createHermesError("note\n    at Cellar (shelf:2:14)");
  error.message = "replaced message";

  expect(createErrorEvent("crash", error).stackFrames).toEqual([]);
});

it("limits a long stack to 12 frames", () => {
  const error = createHermesError("overflow");
  error.stack += `\n${HERMES_FRAMES}`.repeat(100);

  expect(createErrorEvent("crash", error).stackFrames).toHaveLength(12);
});

it("describes an error of the app's own class", () => {
  const event = createErrorEvent("crash", new UserFacingError("invalid row", "Check Brora 30"));

  expect(event.errorName).toBe("UserFacingError");
  expect(event.stackFrames).not.toEqual([]);
});

it("replaces a name that is not a class name", () => {
  const error = Object.assign(new Error(), { name: "Springbank" });

  expect(createErrorEvent("crash", error).errorName).toBe("Error");
});

it.each([
  ["Brora 30", "string"],
  [{ name: "Brora 30", stack: HERMES_FRAMES }, "object"],
  [undefined, "undefined"],
])("describes the thrown value %j by its type alone", (value, expectedName) => {
  expect(createErrorEvent("unhandledRejection", value)).toEqual({
    type: "unhandledRejection",
    errorName: expectedName,
    stackFrames: [],
  });
});
