/** One open-source license, and the packages and fonts that the app uses under it. */
export type LicenseNotice = {
  /** An SPDX identifier, such as "MIT". */
  licenseId: string;
  text: string;
  /** `copyright` is empty when the component states none. */
  components: { name: string; copyright: string }[];
};
