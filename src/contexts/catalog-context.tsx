import {
  notifyManager,
  QueryClient,
  QueryClientProvider,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useState,
} from "react";

import { CatalogRepository } from "@/lib/database/catalog-repository";
import { recordDuration } from "@/lib/diagnostics/timing";
import type { Catalog } from "@/lib/schemas/catalog";
import type { Services } from "@/lib/services/services";

import { useServices } from "./services-context";
import { useRequiredContext } from "./use-required-context";

const CATALOG_QUERY_KEY = ["catalog"];

const RepositoryContext = createContext<CatalogRepository | null>(null);
const repositories = new WeakMap<Services, CatalogRepository>();

// The default scheduler is setTimeout, which shows a saved change one frame late.
notifyManager.setScheduler((notifyObservers) => void Promise.resolve().then(notifyObservers));

/**
 * Android mounts the app again, with JavaScript still running, when it recreates the activity. A
 * second repository would collect the shards of a commit that the first is still writing.
 */
function getRepository(services: Services): CatalogRepository {
  const repository = repositories.get(services) ?? new CatalogRepository(services);
  repositories.set(services, repository);
  return repository;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      // A finished mutation holds a whole snapshot, so it is released as soon as it is unused.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

export function CatalogProvider({ children }: PropsWithChildren): ReactNode {
  const repository = getRepository(useServices());
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <RepositoryContext value={repository}>{children}</RepositoryContext>
    </QueryClientProvider>
  );
}

export function useCatalogRepository(): CatalogRepository {
  return useRequiredContext(RepositoryContext, "RepositoryContext");
}

/** Observes the snapshot, which is loaded once. `select` must not build a new object. */
export function useCatalogQuery<TSelected>(
  select: (catalog: Catalog) => TSelected,
): UseQueryResult<TSelected> {
  const services = useServices();
  const repository = useCatalogRepository();
  return useQuery({
    queryKey: CATALOG_QUERY_KEY,
    queryFn: () => recordDuration(services, "catalogLoad", () => repository.loadCatalog()),
    select,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
    retryOnMount: false,
  });
}

/** Returns a function that shows a snapshot, returned by the repository, on every screen. */
export function usePublishCatalog(): (catalog: Catalog) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (catalog) => {
      queryClient.setQueryData(CATALOG_QUERY_KEY, catalog);
    },
    [queryClient],
  );
}

/** Returns a function that reads the current snapshot, for handlers that outlive their render. */
export function useGetCatalog(): () => Catalog {
  const queryClient = useQueryClient();
  return useCallback(() => {
    const catalog = queryClient.getQueryData<Catalog>(CATALOG_QUERY_KEY);
    if (!catalog) throw new Error("the catalog must be loaded before its snapshot is read");
    return catalog;
  }, [queryClient]);
}
