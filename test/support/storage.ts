import { CatalogRepository, type RepositoryServices } from "@/lib/database/catalog-repository";
import { getMediaFileNames, getMediaPath } from "@/lib/media/media-paths";
import { createFakeStorageServices } from "@dev/fakes/fake-storage-services";

import { type CatalogOverrides, createCatalogFixture, TEST_NOW } from "./fixtures";

/** Stores a catalog fixture in empty `services`. Each media file holds its own name as content. */
export async function storeCatalogFixture(
  services: RepositoryServices,
  overrides: CatalogOverrides,
) {
  const { bottles, wishlist, settings } = createCatalogFixture(overrides);
  const repository = new CatalogRepository(services);
  await repository.loadCatalog();
  const catalog = await repository.commitChange((empty) => ({
    ...empty,
    bottles,
    wishlist,
    settings,
  }));
  for (const fileName of bottles.flatMap(getMediaFileNames)) {
    const path = getMediaPath(catalog.mediaDirectory, fileName);
    await services.fileStore.writeBytes(path, new TextEncoder().encode(fileName));
  }
  return { repository, catalog };
}

/** Returns a loaded repository on fake stores, with the clock fixed at TEST_NOW. */
export async function createRepositoryFixture(overrides: CatalogOverrides = {}) {
  const services = { ...createFakeStorageServices(), getCurrentTime: () => TEST_NOW };
  return { services, ...(await storeCatalogFixture(services, overrides)) };
}

/** Reads the catalog as the next launch would. */
export function loadStoredCatalog(services: RepositoryServices) {
  return new CatalogRepository(services).loadCatalog();
}
