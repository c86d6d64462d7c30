import type { BaselineContext, ComponentBaseline } from "../baseline/index.ts";
import type { AdviceSource } from "../records/index.ts";
import type { Endpoint } from "./endpoint.ts";

export interface BaselineRequest extends Omit<BaselineContext, "components"> {
  bikeId: string;
  /** Limits the baseline to one installed fork or shock. Null requests both. */
  componentId: string | null;
}

export interface BaselineResponse {
  /** Fork first. */
  baselines: ComponentBaseline[];
  adviceSource: AdviceSource;
}

/** Stores nothing. Fails with `advice_failed` when the model fails or misses the deadline. */
export const baselineEndpoint: Endpoint<BaselineRequest, BaselineResponse> = {
  method: "POST",
  path: "/baseline",
};
