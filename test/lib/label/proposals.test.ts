import fc from "fast-check";

import { DISTILLERIES } from "@/lib/constants/producers";
import { getBlankFormValues } from "@/lib/fields/bottle-form-values";
import { calculatePhotoFrame } from "@/lib/label/photo-crop";
import { createProposals, getAcceptedValues, validateLabelValues } from "@/lib/label/proposals";
import { createFormOptions } from "@test/support/form-options";

import { createLines, parseLabelValues } from "./label-fixtures";

const PHOTO = {
  path: "cache/photo.jpg",
  thumbnailPath: "cache/thumbnail.jpg",
  width: 3,
  height: 4,
} as const;
const LABEL_TOKENS =
  "AGED|YEARS|old|Cask No.|#|%|vol|PROOF|cl|ml|L|,|.|/| |Distillery|ARDBEG|RYE WHISKEY|Reserve|constructor|年".split(
    "|",
  );

const fractionArbitrary = fc.integer({ min: 0, max: 50 }).map((percentage) => percentage / 100);
const frameArbitrary = fc.record({
  x: fractionArbitrary,
  y: fractionArbitrary,
  width: fractionArbitrary,
  height: fractionArbitrary,
});
const textArbitrary = fc.oneof(
  fc.string({ unit: "binary", maxLength: 300, size: "medium" }),
  fc.string({
    unit: fc.oneof(
      fc.constantFrom(...LABEL_TOKENS),
      fc.nat(120).map(String),
      fc.nat(5000).map(String),
    ),
    maxLength: 5,
  }),
);
const linesArbitrary = fc.array(
  fc.record({ text: textArbitrary, frame: frameArbitrary }, { requiredKeys: ["text"] }),
);

it("never throws or proposes an invalid value, whatever the lines", () => {
  const options = createFormOptions();
  fc.assert(
    fc.property(linesArbitrary, (lines) => {
      const proposals = createProposals({
        photo: PHOTO,
        lines,
        enteredValues: {},
        defaults: options,
      });

      const values = getAcceptedValues(proposals);
      expect(Object.keys(values)).toHaveLength(proposals.length);
      expect(validateLabelValues(values, getBlankFormValues(options), options)).toEqual({});
    }),
    { numRuns: 200 },
  );
});

it("reads every bundled distillery from its name in joined capitals", () => {
  const names = DISTILLERIES.map(({ name }) => name);

  const readNames = names.map(
    (name) => parseLabelValues(name.toUpperCase().replaceAll(" ", "")).name,
  );

  expect(readNames).toEqual(names);
});

it("proposes values in the user's units", () => {
  const defaults = createFormOptions({ decimalMark: ",", volumeUnit: "oz", strengthUnit: "proof" });

  const proposals = createProposals({
    photo: PHOTO,
    lines: createLines(["750ml 45.2% vol"]),
    enteredValues: {},
    defaults,
  });

  expect(getAcceptedValues(proposals)).toEqual({ sizeMl: "25,36", strengthAbv: "90,4" });
});

it("accepts a proposal unless it differs from the user's entry", () => {
  const enteredValues = { strengthAbv: "46", sizeMl: "750" };

  const proposals = createProposals({
    photo: PHOTO,
    lines: createLines(["70cl 46% vol"]),
    enteredValues,
    defaults: createFormOptions(),
  });

  expect(getAcceptedValues(proposals)).toEqual({ strengthAbv: "46" });
});

it("keeps every outlined line inside the viewport", () => {
  const tolerance = 1e-9;
  fc.assert(
    fc.property(
      fc.array(frameArbitrary, { minLength: 1 }),
      fc.constantFrom(0.45, 0.75, 1, 1.8),
      (frames, photoAspectRatio) => {
        const photoFrame = calculatePhotoFrame(photoAspectRatio, 1.5, frames);

        const edges = frames.flatMap(({ x, y, width, height }) => [
          ...[x, x + width].map((edge) => photoFrame.x + edge * photoFrame.width),
          ...[y, y + height].map((edge) => photoFrame.y + edge * photoFrame.height),
        ]);
        expect(Math.min(...edges)).toBeGreaterThan(-tolerance);
        expect(Math.max(...edges)).toBeLessThan(1 + tolerance);
      },
    ),
  );
});
