import { Router } from "express";
import { DateTime } from "luxon";
import { z } from "zod";
import { LAKE } from "../../src/lake.ts";
import { DAY_MS, HOUR_MS } from "../../src/time.ts";
import {
  getSampleInflowCfs,
  getSampleLevelFt,
  getSampleOutflowCfs,
  getSampleStorageAcreFt,
} from "./sampleLake.ts";
import { listPublishedTimes, type StubState } from "./stubState.ts";

const QUALITY_SCREENED_OKAY = 3;

type Parameter = { units: string; getValue: (state: StubState, timeMs: number) => number };

/** Keyed by the second part of a CWMS series ID. */
const PARAMETERS: Record<string, Parameter> = {
  Elev: { units: "ft", getValue: getSampleLevelFt },
  Stor: { units: "ac-ft", getValue: getSampleStorageAcreFt },
  "Flow-In": { units: "cfs", getValue: getSampleInflowCfs },
  "Flow-Out": { units: "cfs", getValue: getSampleOutflowCfs },
};

const querySchema = z.object({
  office: z.literal("SWF"),
  name: z.string(),
  begin: z.iso.datetime(),
  end: z.iso.datetime(),
  "page-size": z.coerce.number().default(500),
  page: z.coerce.number().default(0),
});

/** Midnight in Central time is 05:00 or 06:00 UTC. */
function isLocalMidnight(timeMs: number): boolean {
  const utcHour = (timeMs % DAY_MS) / HOUR_MS;
  return (
    [5, 6].includes(utcHour) && DateTime.fromMillis(timeMs, { zone: LAKE.timeZone }).hour === 0
  );
}

export function createUsaceRouter(state: StubState): Router {
  return Router().get("/timeseries", (request, response) => {
    const { name, begin, end, page, "page-size": pageSize } = querySchema.parse(request.query);
    const parameter = PARAMETERS[name.split(".")[1] ?? ""];
    if (!parameter) {
      response
        .status(404)
        .json({ message: "Not Found", incidentIdentifier: "sample", details: {} });
      return;
    }
    const hours = listPublishedTimes(state, Date.parse(begin), Date.parse(end), HOUR_MS);
    const times = name.includes("~1Day") ? hours.filter(isLocalMidnight) : hours;
    const nextPage = page + pageSize;

    response.json({
      name,
      begin,
      end,
      "office-id": "SWF",
      units: parameter.units,
      total: times.length,
      "next-page": nextPage < times.length ? String(nextPage) : undefined,
      values: times
        .slice(page, nextPage)
        .map((timeMs) => [timeMs, parameter.getValue(state, timeMs), QUALITY_SCREENED_OKAY]),
    });
  });
}
