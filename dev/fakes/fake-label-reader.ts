import type { LabelReader, RecognizedLine } from "@/lib/services/label-reader";

/** The lines of e2e/fixtures/bottle.jpg. */
const SAMPLE_LINES: RecognizedLine[] = [
  { text: "CAOL ILA", frame: { x: 0.24, y: 0.316, width: 0.522, height: 0.063 } },
  {
    text: "ISLAY SINGLE MALT SCOTCH WHISKY",
    frame: { x: 0.215, y: 0.417, width: 0.57, height: 0.019 },
  },
  { text: "AGED 14 YEARS", frame: { x: 0.252, y: 0.496, width: 0.496, height: 0.037 } },
  { text: "CASK No. 3107", frame: { x: 0.336, y: 0.591, width: 0.33, height: 0.028 } },
  { text: "70cl 57.4% vol", frame: { x: 0.336, y: 0.678, width: 0.33, height: 0.029 } },
];

/** Returns `lines` for every image. */
export class FakeLabelReader implements LabelReader {
  lines = SAMPLE_LINES;
  outcome: "recognized" | "empty" | "failed" | "pending" = "recognized";

  async read(): Promise<RecognizedLine[]> {
    switch (this.outcome) {
      case "recognized":
        return this.lines;
      case "empty":
        return [];
      case "failed":
        throw new Error("injected failure of text recognition");
      case "pending":
        return new Promise(() => undefined);
    }
  }
}
