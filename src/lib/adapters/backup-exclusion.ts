// TODO: implement.
export function excludeMediaFromSystemBackup(): void {}
