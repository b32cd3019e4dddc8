import { FORMAT_VERSION, ROOT_KEY } from "@/lib/database/storage-format";

import type { DevControl, DevServices } from "./dev-control";
import { changeStoredCatalog } from "./stored-catalog";

async function overwriteRootFields({ keyValueStore }: DevServices, fields: object): Promise<void> {
  const root: object = JSON.parse((await keyValueStore.getItem(ROOT_KEY)) ?? "{}");
  await keyValueStore.setItem(ROOT_KEY, JSON.stringify({ ...root, ...fields }));
}

export const STORAGE_CONTROLS: readonly DevControl[] = [
  {
    menuLabel: "Damage the stored collection",
    urlParameter: "storage=damaged",
    needsReload: true,
    run: (services) => overwriteRootFields(services, { wishlistRevision: Number.MAX_SAFE_INTEGER }),
  },
  {
    menuLabel: "Mark the stored collection as a newer format",
    urlParameter: "storage=newer",
    needsReload: true,
    run: (services) => overwriteRootFields(services, { formatVersion: FORMAT_VERSION + 1 }),
  },
  {
    menuLabel: "Give each bottle a photo whose file is missing",
    urlParameter: "storage=missing-photos",
    needsReload: true,
    run: (services) =>
      changeStoredCatalog(services, (catalog, { createId }) => ({
        ...catalog,
        bottles: catalog.bottles.map((bottle) => {
          const id = createId();
          const photo = { id, fileUri: `${id}.jpg`, thumbnailUri: `${id}-thumbnail.jpg` };
          return { ...bottle, photos: [{ ...photo, isPrimary: true }] };
        }),
      })),
  },
  {
    menuLabel: "Report a full disk",
    urlParameter: "storage=full",
    needsReload: false,
    run: ({ fileStore }) => {
      fileStore.getAvailableBytes = async () => 0;
    },
  },
];
