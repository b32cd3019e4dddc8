import { type Finding, type LabelLine, type ScoredFinding, sortByScore } from "./label-lines";
import { findNeighbors, type Neighbor } from "./neighbors";

const CASK = String.raw`(?:[cg]as[kr]s?|barre[lfi1]|butt|hogshead|barrique|puncheon|octave|fass|\bfut)`;
const NUMBER_SIGN = String.raw`(?:number|nummer|numero|reference|ref|code|id\b|nos\b|n[o0rq°]|n\b|n(?=\d)|#)`;
const CAPTION = String.raw`${CASK}\W{0,3}(?:${NUMBER_SIGN}\W{0,4}){1,2}`;
const CODE = String.raw`\d+\.\d+(?![.\d])|(?:[a-z]{1,4}[ .-]?)?\d[a-z\d]*(?:(?:[./+&-]| [&+] )[a-z]{0,2}\d[a-z\d]*|-[a-z]\b)*`;

const CAPTIONED_CODE_PATTERN = new RegExp(
  String.raw`${CAPTION}(${CODE})(?![\d.,]* ?(?:%|[cm]l\b))`,
);
/** Without a number sign, a year is a vintage and a short number is an age or a series. */
const BARE_CODE_PATTERN = new RegExp(
  String.raw`${CASK}[: ]*(?!(?:19|20)\d\d$)(\d{3,}(?:[./-]\d+)*|\d+[./]\d+|(?<=: ?)\d+)(?:$|\W+bottle\b)`,
);
const CAPTION_PATTERN = new RegExp(`${CAPTION}$`);
const CASK_LINE_PATTERN = new RegExp(`^${CASK}:?$`);
const NUMBER_SIGN_LINE_PATTERN = new RegExp(String.raw`^${NUMBER_SIGN}(?![a-z]|\W*of)`);
const CODE_LINE_PATTERN = new RegExp(String.raw`^[#:]? ?(${CODE})$`);

/** A date, a volume, a count or another caption with its value. */
const OTHER_VALUE_PATTERN =
  /^(\d\d?[./-]){2}\d{2,4}$|^\d\d[./](19|20)\d\d$|\d([cm]l|year|yo|proof|of|st|nd)|^(of|no|lot|rick|dsp|aged?|estd?|alc)/;
const OTHER_CAPTION_PATTERN =
  /^\D*(bottle|batch|date|distilled|rick|warehouse|outturn|proof|vintage|age\b)\D{0,12}$/;
const JOINED_CAPTION_PATTERN = /(bottle|distil|batch|date|aged).*/;

const DIRECTION_SCORES = { right: 10, below: 0.5, above: 0 };
/** Relative to the caption. Larger type is an age or a vintage beside the table. */
const MAX_CELL_SIZE = 4;

function toFinding(text: string | undefined, lines: LabelLine[]): Finding<string>[] {
  const code = text?.replace(JOINED_CAPTION_PATTERN, "");
  return code && !OTHER_VALUE_PATTERN.test(code) ? [{ value: code.toUpperCase(), lines }] : [];
}

/** Returns the text of `line`, after "cask" if the recognizer has split that word from "No.". */
function getCaptionedText(line: LabelLine, lines: readonly LabelLine[]): string {
  const followsCask =
    NUMBER_SIGN_LINE_PATTERN.test(line.text) &&
    findNeighbors(line, lines).some(
      (neighbor) =>
        ["left", "above"].includes(neighbor.direction) &&
        CASK_LINE_PATTERN.test(neighbor.line.text),
    );
  return followsCask ? `cask ${line.text}` : line.text;
}

function belongsToOtherCaption(
  cell: Neighbor,
  caption: LabelLine,
  lines: readonly LabelLine[],
): boolean {
  if (!caption.source.frame) {
    // After a run of captions, the order of the values is unknown.
    const previousText = lines[lines.indexOf(caption) - 1]?.text ?? "";
    return cell.direction === "above" || OTHER_CAPTION_PATTERN.test(previousText);
  }
  return findNeighbors(cell.line, lines)
    .filter(({ line }) => line !== caption && OTHER_CAPTION_PATTERN.test(line.text))
    .some(({ direction, distance, offsetY }) =>
      cell.direction === "right"
        ? direction === "left" && offsetY < cell.offsetY
        : direction === "left" || (direction === "above" && distance < cell.distance),
    );
}

function findTableCodes(caption: LabelLine, lines: readonly LabelLine[]): ScoredFinding<string>[] {
  const hasNumberSign = CAPTION_PATTERN.test(getCaptionedText(caption, lines));
  if (!hasNumberSign && !CASK_LINE_PATTERN.test(caption.text)) return [];

  return findNeighbors(caption, lines).flatMap((cell) => {
    const { line, direction, distance } = cell;
    if (direction === "left" || belongsToOtherCaption(cell, caption, lines)) return [];
    if (line.prominence > caption.prominence * MAX_CELL_SIZE) return [];
    if (!hasNumberSign && !BARE_CODE_PATTERN.test(`${caption.text} ${line.text}`)) return [];
    const score = DIRECTION_SCORES[direction] - distance;
    return toFinding(CODE_LINE_PATTERN.exec(line.text)?.[1], [caption, line]).map((finding) => ({
      ...finding,
      score,
    }));
  });
}

export function findCaskNumber(lines: readonly LabelLine[]): Finding<string> | undefined {
  const [inlineCode] = [CAPTIONED_CODE_PATTERN, BARE_CODE_PATTERN].flatMap((pattern) =>
    lines.flatMap((line) => toFinding(pattern.exec(getCaptionedText(line, lines))?.[1], [line])),
  );
  return inlineCode ?? sortByScore(lines.flatMap((line) => findTableCodes(line, lines)))[0];
}
