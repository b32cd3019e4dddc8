/** Matches a notice such as "Copyright (c) 2020 Expo", but not a wrapped line of the terms. */
const COPYRIGHT_LINE = /^(Copyright:? (?![[{]|and |License|Holder)|©|\([cC]\) \d{4})/;

export type LicenseFile = { copyright: string; text: string };

/** Splits the content of a license file into its copyright lines and its unwrapped terms. */
export function parseLicenseFile(content: string): LicenseFile {
  const lines = content.split("\n").map((line) => line.trim().replace(/^[-=]{3,}$/, ""));
  const paragraphs = lines
    .filter((line) => !COPYRIGHT_LINE.test(line))
    .join("\n")
    .trim()
    .split(/\n{2,}/);
  return {
    copyright: [...new Set(lines.filter((line) => COPYRIGHT_LINE.test(line)))].join("\n"),
    text: paragraphs.map((paragraph) => paragraph.replace(/\s+/g, " ")).join("\n\n"),
  };
}
