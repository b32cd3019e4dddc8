import type { CatalogChange } from "@/lib/domain/catalog-change";
import { createDefaultSettings, trackChangeSinceBackup } from "@/lib/domain/settings";
import { toTimestamp } from "@/lib/format/dates";
import type { Catalog } from "@/lib/schemas/catalog";
import { preferencesSchema, type Settings } from "@/lib/schemas/settings";
import type { CryptoProvider } from "@/lib/services/crypto-provider";
import type { DeviceInfo } from "@/lib/services/device-info";
import type { FileStore } from "@/lib/services/file-store";
import type { KeyValueStore } from "@/lib/services/key-value-store";

import { planCommit } from "./commit-plan";
import {
  deleteUnreferencedKeys,
  deleteUnreferencedMediaDirectories,
  deleteUnreferencedMediaFiles,
} from "./garbage-collection";
import { MediaCleanupQueue, runCleanup } from "./media-cleanup-queue";
import { createQuarantine, getHighestRevision, listStoredData } from "./quarantine";
import { readState } from "./read-state";
import {
  createEmptyRoot,
  parseRoot,
  ROOT_KEY,
  serializeRoot,
  type StoredRoot,
  toCatalogRoot,
} from "./storage-format";
import { createEmptyState, type StoredState } from "./stored-state";

export type RepositoryServices = {
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  cryptoProvider: CryptoProvider;
  deviceInfo: DeviceInfo;
  getCurrentTime: () => Date;
};

/** Validated records whose files are already in `mediaDirectory`, and the settings to overwrite. */
export type CatalogReplacement = Pick<Catalog, "bottles" | "wishlist" | "mediaDirectory"> & {
  settings: Partial<Settings>;
};

/**
 * Owns the stored catalog. Operations run one at a time, and each takes effect through a single
 * write of the root key. A rejected operation leaves the snapshot as it was.
 */
export class CatalogRepository {
  private readonly services: RepositoryServices;
  private readonly mediaCleanupQueue = new MediaCleanupQueue();
  private lastOperation: Promise<unknown> = Promise.resolve();
  /** Undefined until a load succeeds, and after one fails. */
  private state?: StoredState;
  /** The last root that was read or written. It can be known even though the load failed. */
  private storedRoot?: StoredRoot;
  /** Also counts failed commits, so that no key is written twice. */
  private lastRevision = 0;

  constructor(services: RepositoryServices) {
    this.services = services;
  }

  /** Reads the stored catalog. It writes nothing, whether it succeeds or fails. */
  loadCatalog(): Promise<Catalog> {
    return this.enqueueOperation(async () => {
      this.state = undefined;
      this.storedRoot = undefined;
      const rootText = await this.services.keyValueStore.getItem(ROOT_KEY);
      if (rootText === null) {
        this.state = await this.createFirstState();
      } else {
        this.storedRoot = parseRoot(rootText);
        this.lastRevision = Math.max(this.lastRevision, this.storedRoot.revision);
        this.state = await readState(this.services.keyValueStore, this.storedRoot);
      }
      return this.state.catalog;
    });
  }

  commitChange(change: CatalogChange): Promise<Catalog> {
    return this.enqueueOperation(async () => {
      const { keyValueStore, cryptoProvider, getCurrentTime } = this.services;
      const state = this.getLoadedState();
      const now = getCurrentTime();
      const nextCatalog = change(state.catalog, { now, createId: cryptoProvider.createId });
      if (nextCatalog === state.catalog) return nextCatalog;
      // Data without a root means damage, so the first commit starts by storing an empty root.
      if (!this.storedRoot) await keyValueStore.setItem(ROOT_KEY, serializeRoot(state.root));
      return this.writeCommit(state, trackChangeSinceBackup(state.catalog, nextCatalog, now));
    });
  }

  /** Switches to `replacement` and keeps what it replaces. It also works after a failed load. */
  replaceCatalog(replacement: CatalogReplacement): Promise<Catalog> {
    return this.enqueueOperation(async () => {
      const settings = this.storedRoot?.settings ?? createDefaultSettings(this.services.deviceInfo);
      const root = createEmptyRoot(settings, replacement.mediaDirectory);
      if (this.state) {
        const replacedAt = toTimestamp(this.services.getCurrentTime());
        root.previousRoot = { ...toCatalogRoot(this.state.root), replacedAt };
        root.quarantine = this.state.root.quarantine;
      } else {
        root.quarantine = await createQuarantine(this.services);
        this.lastRevision = Math.max(this.lastRevision, getHighestRevision(root.quarantine));
      }
      const nextCatalog = { ...replacement, settings: { ...settings, ...replacement.settings } };
      return this.switchRoot(createEmptyState(root), nextCatalog);
    });
  }

  /** Returns to the replaced catalog and its preferences, and deletes the current one. */
  undoReplacement(): Promise<Catalog> {
    return this.enqueueOperation(async () => {
      const { previousRoot, ...currentRoot } = this.getLoadedState().root;
      if (!previousRoot) throw new Error("undoReplacement requires a previousRoot");
      const { lastBackupAt, firstChangeSinceBackupAt } = previousRoot.settings;
      const settings = {
        ...currentRoot.settings,
        ...preferencesSchema.parse(previousRoot.settings),
        lastBackupAt,
        firstChangeSinceBackupAt,
      };
      const root = { ...currentRoot, ...toCatalogRoot(previousRoot), settings };
      const state = await readState(this.services.keyValueStore, root);
      return this.switchRoot(state, state.catalog);
    });
  }

  /** Deletes what `replacedCatalog` describes: the previous catalog, or else the quarantine. */
  discardReplacedCatalog(): Promise<Catalog> {
    return this.enqueueOperation(() => {
      const state = this.getLoadedState();
      const { previousRoot, quarantine, ...currentRoot } = state.root;
      const root = previousRoot ? { ...currentRoot, quarantine } : currentRoot;
      return this.switchRoot({ ...state, root }, state.catalog);
    });
  }

  /**
   * Deletes what interrupted operations left behind. Call it only at launch: later, a file can be
   * unreferenced because its commit is still to come.
   */
  collectGarbage(): Promise<void> {
    return this.enqueueOperation(async () => {
      if (!this.state || !this.storedRoot || this.mediaCleanupQueue.isSuspended) return;
      const { catalog } = this.state;
      await runCleanup(() => deleteUnreferencedMediaFiles(this.services, catalog));
      await this.deleteUnreferencedCatalogs();
    });
  }

  /** Runs `task` while no media file or directory is deleted. Deletions follow afterwards. */
  retainMediaDuring<TResult>(task: () => Promise<TResult>): Promise<TResult> {
    return this.mediaCleanupQueue.suspendDuring(task);
  }

  private enqueueOperation<TResult>(operation: () => Promise<TResult>): Promise<TResult> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }

  private getLoadedState(): StoredState {
    if (!this.state) throw new Error("loadCatalog must succeed before the catalog is changed");
    return this.state;
  }

  private async createFirstState(): Promise<StoredState> {
    const { keys, mediaDirectories } = await listStoredData(this.services);
    if (keys.length > 0 || mediaDirectories.length > 0) {
      throw new Error(`key ${ROOT_KEY} is missing, but data keys or media directories exist`);
    }
    const settings = createDefaultSettings(this.services.deviceInfo);
    return createEmptyState(createEmptyRoot(settings, this.services.cryptoProvider.createId()));
  }

  private async writeCommit(baseState: StoredState, nextCatalog: Catalog): Promise<Catalog> {
    const { keyValueStore, fileStore } = this.services;
    this.lastRevision += 1;
    const plan = planCommit(baseState, nextCatalog, this.lastRevision);

    if (plan.entries.length > 0) await keyValueStore.multiSet(plan.entries);
    await keyValueStore.setItem(ROOT_KEY, serializeRoot(plan.nextState.root));
    this.state = plan.nextState;
    this.storedRoot = plan.nextState.root;

    if (plan.obsoleteKeys.length > 0) {
      await runCleanup(() => keyValueStore.multiRemove(plan.obsoleteKeys));
    }
    for (const path of plan.obsoleteFilePaths) {
      await this.mediaCleanupQueue.scheduleCleanup(() => fileStore.deleteFile(path));
    }
    return plan.nextState.catalog;
  }

  private async switchRoot(baseState: StoredState, nextCatalog: Catalog): Promise<Catalog> {
    const catalog = await this.writeCommit(baseState, nextCatalog);
    await this.deleteUnreferencedCatalogs();
    return catalog;
  }

  private async deleteUnreferencedCatalogs(): Promise<void> {
    const { keyValueStore, fileStore } = this.services;
    await runCleanup(() => deleteUnreferencedKeys(keyValueStore, this.getLoadedState().root));
    await this.mediaCleanupQueue.scheduleCleanup(() =>
      deleteUnreferencedMediaDirectories(fileStore, this.getLoadedState().root),
    );
  }
}
