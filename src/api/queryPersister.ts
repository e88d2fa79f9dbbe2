import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from "@tanstack/query-persist-client-core";
import type { z } from "zod";

/**
 * Stores a query's last successful result under its own key, without expiry, and restores it
 * before the first request. A stored result that does not match `schema` is discarded.
 */
export function createQueryPersister(schema: z.ZodType) {
  return experimental_createQueryPersister({
    storage: AsyncStorage,
    prefix: "query",
    maxAge: Infinity,
    deserialize: (text: string) => {
      const query = JSON.parse(text) as PersistedQuery;
      return { ...query, state: { ...query.state, data: schema.parse(query.state.data) } };
    },
  });
}
