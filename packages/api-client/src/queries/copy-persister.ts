import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type Persister,
} from "@tanstack/react-query-persist-client";
import * as v from "valibot";
import type { CacheStore } from "../storage/cache-store";
import { decodeValue, encodeValue } from "../storage/codec";
import { getQueryKey, type CopyDefinition, type SavedCopy } from "./saved-query";
import { copyStampSchema } from "./schemas";

function getPersistedCopy(client: PersistedClient | undefined): unknown {
  return client?.clientState.queries[0]?.state.data;
}

async function deserializeClient(text: string, schema: v.GenericSchema): Promise<PersistedClient> {
  const client = (await decodeValue(text)) as PersistedClient;
  const copySchema: v.GenericSchema<SavedCopy<unknown>> = v.object({
    kind: v.literal("found"),
    data: schema,
    ...copyStampSchema.entries,
  });
  v.assert(copySchema, getPersistedCopy(client));
  return client;
}

/** Moves one query at a time between the query cache and storage, with a persister for each. */
export class CopyPersister {
  constructor(
    private readonly queryClient: QueryClient,
    private readonly cacheStore: CacheStore,
  ) {}

  /** Loads the saved copy of `query` into the query cache, whatever its age. */
  async restoreCopy<Data>(query: CopyDefinition<Data>): Promise<void> {
    try {
      await persistQueryClientRestore({
        queryClient: this.queryClient,
        persister: this.createPersister(query),
        maxAge: Infinity,
      });
    } catch {
      // The persister has removed the unreadable copy, so the query continues as unsaved.
    }
  }

  /** Returns the saved copy of `query` without keeping it in memory, and removes an unreadable one. */
  async readCopy<Data>(query: CopyDefinition<Data>): Promise<SavedCopy<Data> | undefined> {
    const persister = this.createPersister(query);
    try {
      return getPersistedCopy(await persister.restoreClient()) as SavedCopy<Data> | undefined;
    } catch {
      await persister.removeClient();
      return undefined;
    }
  }

  /** Puts `copy` in the query cache at once, then in storage if it fits. Never rejects. */
  saveCopy<Data>(query: CopyDefinition<Data>, copy: SavedCopy<Data>): Promise<void> {
    const cachedCopy = this.queryClient.setQueryData<SavedCopy<Data>>(getQueryKey(query.key), copy);
    return persistQueryClientSave({
      queryClient: this.queryClient,
      persister: this.createPersister(query, cachedCopy),
      dehydrateOptions: { shouldDehydrateQuery: ({ queryKey }) => queryKey[1] === query.key },
    });
  }

  /** Applies `transform` to the JSON of the copy under `key`, in memory and in storage. */
  async transformCopy(key: string, transform: (value: unknown) => unknown): Promise<void> {
    const { queryClient, cacheStore } = this;
    const entry = queryClient.getQueryData(getQueryKey(key));
    const transformedEntry = entry && transform(entry);
    if (transformedEntry !== entry) queryClient.setQueryData(getQueryKey(key), transformedEntry);

    const info = await cacheStore.readInfo(key);
    const text = await cacheStore.readValue(key);
    if (!info || text === null) return;
    const value = await decodeValue(text);
    const transformedValue = transform(value);
    if (transformedValue === value) return;
    const transformedText = await encodeValue(transformedValue);
    const wasReplaced = (await cacheStore.readInfo(key))?.writeId !== info.writeId;
    if (!wasReplaced) await cacheStore.writeValue(key, transformedText, info.dataVersion);
  }

  private createPersister<Data>(query: CopyDefinition<Data>, copy?: SavedCopy<Data>): Persister {
    return createAsyncStoragePersister({
      key: query.key,
      serialize: encodeValue,
      deserialize: (text) => deserializeClient(text, query.schema),
      storage: {
        getItem: (key) => this.cacheStore.readValue(key),
        removeItem: (key) => this.cacheStore.removeEntries((entry) => entry.key === key),
        setItem: async (key, value) => {
          // Encoding spans several tasks, in which the copy can be replaced or deleted.
          if (!copy || this.queryClient.getQueryData(getQueryKey(key)) !== copy) return;
          await this.cacheStore.writeValue(key, value, copy.dataVersion);
        },
      },
    });
  }
}
