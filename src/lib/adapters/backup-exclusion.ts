import { requireOptionalNativeModule } from "expo";

import { MEDIA_ROOT_PATH } from "@/lib/media/media-paths";

import { getDirectory } from "./device-files";

type BackupExclusionModule = { excludeDirectory(directoryUri: string): Promise<void> };

/**
 * Keeps photos and documents out of iCloud and computer backups. It runs at each launch, because
 * file operations can reset the attribute. Android has no such module: its manifest disables backup.
 */
export function excludeMediaFromSystemBackup(): void {
  const nativeModule = requireOptionalNativeModule<BackupExclusionModule>("BackupExclusion");
  void nativeModule?.excludeDirectory(getDirectory(MEDIA_ROOT_PATH).uri);
}
