import { number, string } from "yup";

import { TEXT_LIMITS, type NumberRange } from "./limits.ts";

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const TIMESTAMP_YEAR_PATTERN = /^[12]\d{3}-/;
// PostgreSQL rejects NUL in text columns and unpaired surrogates in jsonb columns.
const UNSTORABLE_CHARACTERS = /\0|\p{Surrogate}/gu;

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, "");
}

function isTimestamp(value: string): boolean {
  return TIMESTAMP_YEAR_PATTERN.test(value) && new Date(value).toJSON() === value;
}

export const idSchema = string()
  .matches(UUID_PATTERN, "${path} must be a lowercase UUID")
  .defined();

/** A UTC instant in the exact format of `Date.toISOString()`, so that string order is time order. */
export const timestampSchema = string()
  .test(
    "timestamp",
    "${path} must have the format 2027-01-31T09:30:00.000Z",
    (value) => typeof value !== "string" || isTimestamp(value),
  )
  .defined();

export function createTextSchema(maxLength: number) {
  return string()
    .max(maxLength)
    .test(
      "storable",
      "${path} must not contain NUL or unpaired surrogates",
      (value) => typeof value !== "string" || removeUnstorableCharacters(value) === value,
    )
    .defined();
}

export const nameSchema = createTextSchema(TEXT_LIMITS.name);

export function createNumberSchema(range: NumberRange) {
  return number().min(range.min).max(range.max).defined();
}

export function createEnumSchema<Value extends string>(values: readonly Value[]) {
  return string<Value>().oneOf(values).defined();
}
