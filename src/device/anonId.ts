import { randomUUID } from "expo-crypto";
import { z } from "zod";
import { createPersistedStore } from "@/storage/persistedStore";

export const anonIdStore = createPersistedStore(
  "anonymous-id",
  z.object({ anonId: z.uuid().nullable() }),
  { anonId: null },
);

/** The random ID of this installation. The first call creates and stores it. */
export async function loadAnonId(): Promise<string> {
  const { anonId } = await anonIdStore.load();
  if (anonId !== null) return anonId;
  // A concurrent call may have stored an ID since the read above.
  await anonIdStore.update((stored) => ({ anonId: stored.anonId ?? randomUUID() }));
  return loadAnonId();
}
