import { createDocument } from "zod-openapi";
import { alertsPaths } from "./alerts/paths.ts";
import { alertRuleCountSchema, thresholdSchemas } from "./alerts/schemas.ts";
import { conditionsPaths } from "./conditions/routes.ts";
import { devicesPaths } from "./devices/routes.ts";
import { feedbackPaths } from "./feedback/routes.ts";
import { healthPaths } from "./health/routes.ts";
import { historyPaths } from "./history/routes.ts";
import { placesPaths } from "./places/routes.ts";

export const openApiDocument: object = createDocument(
  {
    openapi: "3.1.0",
    info: { title: "Lake Day API", version: "1.0.0" },
    paths: {
      ...conditionsPaths,
      ...historyPaths,
      ...placesPaths,
      ...devicesPaths,
      ...alertsPaths,
      ...feedbackPaths,
      ...healthPaths,
    },
    components: {
      // The app reads its form limits from these schemas.
      schemas: { ...thresholdSchemas, AlertRuleCount: alertRuleCountSchema },
      securitySchemes: {
        anonId: { type: "http", scheme: "bearer", description: "The device's anonymous ID." },
      },
    },
  },
  {
    // zod emits a long regular expression beside each `format`, which states the same rule.
    override: ({ jsonSchema }) => {
      if (jsonSchema.format) delete jsonSchema.pattern;
    },
  },
);
