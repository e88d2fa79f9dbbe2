import { isAxiosError } from "axios";
import type { Problem } from "@/api/generated";
import { zProblem } from "@/api/generated/zod.gen";

/** The server's problem document, or undefined when `error` has any other cause. */
export function getProblem(error: unknown): Problem | undefined {
  return isAxiosError(error) ? zProblem.safeParse(error.response?.data).data : undefined;
}

/** The `validateStatus` of a request without a response body. It fails a captive portal's 200. */
export function isNoContentStatus(status: number): boolean {
  return status === 204;
}
