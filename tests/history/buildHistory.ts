import { DAY_MS, HOUR_MS } from "@/time/units";

/** A response whose points end at `lastTime`. A null level is omitted, as the server does. */
function buildHistory(lastTime, stepMs, { levels = [], flows = [] }) {
  const getTimestamp = (index, count) =>
    new Date(Date.parse(lastTime) - (count - 1 - index) * stepMs).toISOString();
  return {
    poolFt: 594,
    levels: levels
      .map((levelFt, index) => ({ timestamp: getTimestamp(index, levels.length), levelFt }))
      .filter(({ levelFt }) => levelFt !== null),
    flows: flows.map(([inflowCfs, outflowCfs], index) => ({
      timestamp: getTimestamp(index, flows.length),
      inflowCfs,
      outflowCfs,
    })),
  };
}

export const buildHourlyHistory = (values) =>
  buildHistory("2027-05-15T09:00-05:00", HOUR_MS, values);
export const buildDailyHistory = (values) => buildHistory("2027-05-15T00:00-05:00", DAY_MS, values);
