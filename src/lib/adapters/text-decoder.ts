// TODO: implement.
export function installTextDecoder(): void {}
