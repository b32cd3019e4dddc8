import { CatalogRepository, type RepositoryServices } from "@/lib/database/catalog-repository";
import type { CatalogChange } from "@/lib/domain/catalog-change";

/** Commits `change` without the running app, which must reload to see it. */
export async function changeStoredCatalog(
  services: RepositoryServices,
  change: CatalogChange,
): Promise<void> {
  const repository = new CatalogRepository(services);
  await repository.loadCatalog();
  await repository.commitChange(change);
}
