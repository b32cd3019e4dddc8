const DIGITS_BY_LETTER: Record<string, string> = {
  o: "0",
  i: "1",
  l: "1",
  z: "2",
  s: "5",
  t: "7",
  b: "8",
};

/** Matches the characters that their context shows to be digits. */
const NUMBER_CONTEXT_PATTERN = new RegExp(
  [
    /(?<=\d[.,]?)o+(?=\d|$| ?(?:°|proof))/, // "31O7"
    /(?<=^| |aged)[\dilzb][\doilzsb]?(?= ?years)/, // "AGED I2 YEARS"
    /^[il]\d$|(?<=aged ?)[il]\d/, // "I8"
    /\b[il](?= ?lit(?:re|er)\b)/, // "I LITRE"
    /(?<=\d[.,]?)[oisb](?=(?:[.,]\d)? ?%)/, // "4O%"
    /\bs(?=\d(?:[.,]\d\d?)? ?%)/, // "S6.9%"
    /(?<![a-z])[\dt][\dos]{1,3}(?= ?[cm]l)/, // "7OOml"
  ]
    .map(({ source }) => source)
    .join("|"),
  "g",
);

/** Repairs the usual misreadings in and around numbers. `text` must be lower case. */
export function repairDigits(text: string): string {
  return text
    .replace(/(?<=(?:^|aged ?)[1-5]) (?=\d ?years)/, "") // "1 2 YEARS"
    .replace(/(?<=(?<![\d.,])[4-6]\d)96(?= ?(?:vol|alc))/, "%") // "4096VOL"
    .replace(/(?<=(?<![\d.,])[4-6]\d) ?(?=\d ?% ?(?:v[o0]l|alc))/, ".") // "463%VOL"
    .replace(/(?<=\d[05o] ?[cm])[1i|!](?![a-df-z])/g, "l") // "70c1"
    .replace(/(?<=7[05]0 ?m)(?=e?(?![a-z]))/, "l") // "700m"
    .replace(/(?<=(?<![\d.,])(?:35|50|70|75) ?)[cd](?=e?(?![a-z\d]))/g, "cl") // "70d"
    .replace(NUMBER_CONTEXT_PATTERN, (number) =>
      Array.from(number, (character) => DIGITS_BY_LETTER[character] ?? character).join(""),
    );
}
