import { queryOptions } from "@tanstack/react-query";
import { getConditions } from "@/api/generated";
import { zConditions } from "@/api/generated/zod.gen";
import { createQueryPersister } from "@/api/queryPersister";

export const conditionsPersister = createQueryPersister(zConditions);

export const conditionsQueryOptions = queryOptions({
  queryKey: ["conditions"],
  queryFn: async () => (await getConditions()).data,
  // A retry returns to the skeleton, so an error view that retried on mount would loop.
  retryOnMount: false,
  persister: conditionsPersister.persisterFn,
});
