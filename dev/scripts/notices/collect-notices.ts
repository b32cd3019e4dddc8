import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { LicenseNotice } from "@/lib/schemas/license-notice";

import { type LicenseFile, parseLicenseFile } from "./license-file";
import { type InstalledPackage, listProductionPackages } from "./production-packages";

type Component = LicenseFile & { name: string; licenseId: string };

/** The package @expo/vector-icons ships this font without its license file. */
const ICON_FONT: Component = {
  name: "Material Design Icons (font)",
  licenseId: "Apache-2.0",
  copyright: "By Pictogrammers",
  text: "",
};

function readLicenseFile(directory: string, namePattern: RegExp): LicenseFile {
  const fileName = readdirSync(directory).find((name) => namePattern.test(name));
  return parseLicenseFile(fileName ? readFileSync(path.join(directory, fileName), "utf8") : "");
}

function formatAuthor({ author }: InstalledPackage): string {
  const name = typeof author === "string" ? author.replace(/\s*[<(].*/, "") : author?.name;
  return name ? `By ${name}` : "";
}

/** Returns "MIT" for a choice such as "(MIT OR CC0-1.0)" or "MIT/X11". */
function getFirstLicenseId(expression: string): string | undefined {
  return /[\w.-]+/.exec(expression)?.[0];
}

/** A font package declares "MIT AND OFL-1.1": the first for its code, the second for its font. */
function getComponents(installedPackage: InstalledPackage): Component[] {
  const { name, license, directory } = installedPackage;
  const [licenseId = license, fontLicenseId] = license.split(" AND ").map(getFirstLicenseId);
  const { copyright, text } = readLicenseFile(directory, /^licen[cs]e(?!_font)/i);
  const code = { name, licenseId, text, copyright: copyright || formatAuthor(installedPackage) };
  if (!fontLicenseId) return [code];

  const fontLicense = readLicenseFile(directory, /^license_font/i);
  return [
    code,
    { ...fontLicense, name: `${path.basename(name)} (font)`, licenseId: fontLicenseId },
  ];
}

/** Copies of one license differ in headings and punctuation, so the most common one is shown. */
function findMostCommonText(components: readonly Component[]): string | undefined {
  const texts = components.map(({ text }) => text).filter(Boolean);
  const countCopies = (text: string): number => texts.filter((other) => other === text).length;
  return [...new Set(texts)].sort((left, right) => countCopies(right) - countCopies(left))[0];
}

function createNotice(licenseId: string, allComponents: readonly Component[]): LicenseNotice {
  const components = allComponents.filter((component) => component.licenseId === licenseId);
  const text = findMostCommonText(components);
  if (!text) throw new Error(`no package has a license file for licenseId ${licenseId}`);
  return {
    licenseId,
    text,
    components: components.map(({ name, copyright }) => ({ name, copyright })),
  };
}

/** Returns one notice per license of the installed production dependencies, the most used first. */
export function collectNotices(): LicenseNotice[] {
  const installedComponents = [...listProductionPackages().flatMap(getComponents), ICON_FONT];
  const components = [
    ...new Map(installedComponents.map((component) => [component.name, component])).values(),
  ].sort((left, right) => left.name.localeCompare(right.name, "en"));
  return [...new Set(components.map(({ licenseId }) => licenseId))]
    .map((licenseId) => createNotice(licenseId, components))
    .sort((left, right) => right.components.length - left.components.length);
}
