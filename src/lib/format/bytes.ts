const UNITS = ["KB", "MB", "GB"];
const UNIT_FACTOR = 1024;

/** Formats as "12 KB", "4.2 MB" or "66 MB", with a no-break space. Only 0 bytes is "0 KB". */
export function formatByteCount(byteCount: number): string {
  let unitIndex = 0;
  let value = Math.ceil(byteCount / UNIT_FACTOR);
  while (Math.round(value) >= 1000 && unitIndex < UNITS.length - 1) {
    value /= UNIT_FACTOR;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))}\u00a0${UNITS[unitIndex]}`;
}
