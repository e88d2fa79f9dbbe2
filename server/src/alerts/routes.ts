import { Router } from "express";
import type pg from "pg";
import { requireAnonId } from "../devices/authorization.ts";
import { parseJsonBody } from "../http/jsonBody.ts";
import { parseInput } from "../http/validation.ts";
import { createDeviceRule, deleteDeviceRule, updateDeviceRule } from "./deviceRules.ts";
import { listDeviceRules } from "./repository.ts";
import { alertRuleChangesSchema, alertRuleIdSchema, newAlertRuleSchema } from "./schemas.ts";

export function createAlertsRouter(pool: pg.Pool): Router {
  return Router()
    .get("/alerts", async (request, response) => {
      const rules = await listDeviceRules(pool, requireAnonId(request, response));
      response.set("Cache-Control", "no-store").json(rules);
    })
    .post("/alerts", parseJsonBody, async (request, response) => {
      const anonId = requireAnonId(request, response);
      const newRule = parseInput(newAlertRuleSchema, request.body);
      response.status(201).json(await createDeviceRule(pool, anonId, newRule));
    })
    .patch("/alerts/:id", parseJsonBody, async (request, response) => {
      const anonId = requireAnonId(request, response);
      const { id } = parseInput(alertRuleIdSchema, request.params);
      const changes = parseInput(alertRuleChangesSchema, request.body);
      response.json(await updateDeviceRule(pool, anonId, id, changes));
    })
    .delete("/alerts/:id", async (request, response) => {
      const anonId = requireAnonId(request, response);
      const { id } = parseInput(alertRuleIdSchema, request.params);
      await deleteDeviceRule(pool, anonId, id);
      response.status(204).end();
    });
}
