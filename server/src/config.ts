import { z } from "zod";

const httpUrlSchema = z.url({ protocol: /^https?$/, error: "must be an http(s) URL" });

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: "must be a URL such as postgres://user:password@localhost:5432/lakeday",
  }),
});

export const configSchema = databaseConfigSchema.extend({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  // Many phones share one carrier address, so the limit has a floor.
  WRITES_PER_MINUTE: z.coerce.number().int().min(120).default(300),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  UPSTREAM_TIMEOUT_MS: z.coerce.number().int().positive().default(15_000),
  USGS_BASE_URL: httpUrlSchema.default("https://api.waterdata.usgs.gov/ogcapi/v1"),
  USGS_API_KEY: z.string().optional(),
  USACE_BASE_URL: httpUrlSchema.default("https://cwms-data.usace.army.mil/cwms-data"),
  USACE_ELEVATION_SERIES_ID: z.string().default("BLNT2.Elev.Inst.1Hour.0.Decodes-Rev"),
  USACE_STORAGE_SERIES_ID: z.string().default("BLNT2.Stor.Inst.1Hour.0.Decodes-Rev"),
  USACE_INFLOW_SERIES_ID: z.string().default("BLNT2.Flow-In.Ave.~1Day.1Day.Computed-SWF-REGI"),
  USACE_OUTFLOW_SERIES_ID: z.string().default("BLNT2.Flow-Out.Inst.1Hour.0.Rev-SWF-REGI"),
  NWS_BASE_URL: httpUrlSchema.default("https://api.weather.gov"),
  NWS_USER_AGENT: z.string().default("Lake Day (Belton Lake conditions server)"),
});

export const productionConfigSchema = configSchema.extend({
  PUSH_GATEWAY_URL: httpUrlSchema,
  PUSH_GATEWAY_TOKEN: z.string().optional(),
});

export type Config = z.infer<typeof configSchema>;

/** Validates `environment`. A blank variable counts as unset, and errors never echo a value. */
export function parseConfig<T>(schema: z.ZodType<T>, environment: NodeJS.ProcessEnv): T {
  const variables = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const issues = result.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`);
  throw new Error(`Invalid environment. ${issues.join("; ")}`);
}
