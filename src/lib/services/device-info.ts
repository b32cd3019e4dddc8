/** Facts about the phone and the build, read once at launch. */
export type DeviceInfo = {
  /** A BCP 47 tag, such as "en-GB". */
  locale: string;
  decimalMark: "." | ",";
  currencyCode: string | null;
  regionCode: string | null;
  appVersion: string;
};
