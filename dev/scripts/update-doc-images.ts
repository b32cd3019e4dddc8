/** Copies the screenshots that the docs show into docs/images. NAME-dark.png is NAME in dark. */
import { copyFileSync, mkdirSync, readdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

const IMAGE_DIRECTORY = "docs/images";
const IMAGE_REFERENCE = /images\/(([\w-]+?)(-dark)?\.png)/g;

const documentPaths = readdirSync("docs", { recursive: true, encoding: "utf8" })
  .filter((relativePath) => relativePath.endsWith(".md"))
  .map((relativePath) => path.join("docs", relativePath));
const documentText = ["README.md", ...documentPaths]
  .map((documentPath) => readFileSync(documentPath, "utf8"))
  .join("\n");

rmSync(IMAGE_DIRECTORY, { recursive: true, force: true });
mkdirSync(IMAGE_DIRECTORY);
for (const [, fileName, stateName, darkSuffix] of documentText.matchAll(IMAGE_REFERENCE)) {
  const variant = `standard-1x-${darkSuffix ? "dark" : "light"}`;
  copyFileSync(`screenshots/${variant}/${stateName}.png`, `${IMAGE_DIRECTORY}/${fileName}`);
}
