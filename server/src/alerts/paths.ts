import type { z } from "zod";
import type { ZodOpenApiPathsObject } from "zod-openapi";
import { describeJsonBody, jsonBodyErrorResponses } from "../http/jsonBody.ts";
import {
  databaseErrorResponses,
  describeProblemResponse,
  writeErrorResponses,
} from "../http/problem.ts";
import {
  alertRuleChangesSchema,
  alertRuleIdSchema,
  alertRuleListSchema,
  alertRuleSchema,
  MAX_RULES_PER_DEVICE,
  newAlertRuleSchema,
} from "./schemas.ts";

const security = [{ anonId: [] }];
const unauthorizedResponse = describeProblemResponse("The anonymous ID is missing or malformed");
const ruleErrorResponses = {
  401: unauthorizedResponse,
  404: describeProblemResponse("The rule is missing or belongs to another device"),
  ...writeErrorResponses,
};

function describeJsonResponse(description: string, schema: z.ZodType) {
  return { description, content: { "application/json": { schema } } };
}

export const alertsPaths: ZodOpenApiPathsObject = {
  "/alerts": {
    get: {
      operationId: "listAlertRules",
      summary: "The device's alert rules",
      security,
      responses: {
        200: describeJsonResponse("OK", alertRuleListSchema),
        401: unauthorizedResponse,
        ...databaseErrorResponses,
      },
    },
    post: {
      operationId: "createAlertRule",
      summary: "Creates an enabled, armed rule; idempotent on id",
      description: "The device need not be registered. A repeated id updates the stored rule.",
      security,
      requestBody: describeJsonBody(newAlertRuleSchema),
      responses: {
        201: describeJsonResponse("Created, by this request or an earlier one", alertRuleSchema),
        409: describeProblemResponse(`The device already holds ${MAX_RULES_PER_DEVICE} rules`),
        ...ruleErrorResponses,
        ...jsonBodyErrorResponses,
      },
    },
  },
  "/alerts/{id}": {
    patch: {
      operationId: "updateAlertRule",
      summary: "Changes a rule; editing or re-enabling it re-arms it and keeps lastFiredAt",
      security,
      requestParams: { path: alertRuleIdSchema },
      requestBody: describeJsonBody(alertRuleChangesSchema),
      responses: {
        200: describeJsonResponse("Updated", alertRuleSchema),
        ...ruleErrorResponses,
        ...jsonBodyErrorResponses,
      },
    },
    delete: {
      operationId: "deleteAlertRule",
      summary: "Deletes a rule",
      security,
      requestParams: { path: alertRuleIdSchema },
      responses: { 204: { description: "Deleted" }, ...ruleErrorResponses },
    },
  },
};
