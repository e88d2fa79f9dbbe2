import { createDocument } from "zod-openapi";
import { conditionsPaths } from "./conditions/routes.ts";
import { healthPaths } from "./health/routes.ts";
import { historyPaths } from "./history/routes.ts";
import { placesPaths } from "./places/routes.ts";

export const openApiDocument: object = createDocument(
  {
    openapi: "3.1.0",
    info: { title: "Lake Day API", version: "1.0.0" },
    paths: { ...conditionsPaths, ...historyPaths, ...placesPaths, ...healthPaths },
  },
  {
    // zod emits a long regular expression beside each `format`, which states the same rule.
    override: ({ jsonSchema }) => {
      if (jsonSchema.format) delete jsonSchema.pattern;
    },
  },
);
