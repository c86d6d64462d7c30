import { ValidationError, type Schema } from "yup";

import { ApiError } from "./errors.ts";

/** yup quotes the received value in some messages, and that value can be as long as the request. */
const MAX_MESSAGE_LENGTH = 200;

/** Validates without coercion. Throws `invalid_request` with the path of the first invalid field. */
export function validateInput<Value>(schema: Schema<Value>, input: unknown): Value {
  try {
    return schema.validateSync(input, { strict: true });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new ApiError("invalid_request", error.message.slice(0, MAX_MESSAGE_LENGTH), error.path);
  }
}
