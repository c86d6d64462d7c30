import { string, ValidationError, type AnyObjectSchema, type InferType } from "yup";

export type Environment = Record<string, string | undefined>;

/** Its message names each missing or invalid variable. */
export class ConfigurationError extends Error {}

/** yup's own `url()` rejects localhost and every scheme except http, https and ftp. */
export const urlSchema = string().test(
  "url",
  "${path} must be a URL",
  (value) => value === undefined || URL.canParse(value),
);

/** Returns the variables of `schema` that are set. An empty value counts as unset. */
function pickVariables(schema: AnyObjectSchema, environment: Environment): Environment {
  const names = Object.keys(schema.fields).filter((name) => environment[name]);
  return Object.fromEntries(names.map((name) => [name, environment[name]]));
}

export function readEnvironment<Schema extends AnyObjectSchema>(
  schema: Schema,
  environment: Environment,
): InferType<Schema> {
  try {
    return schema.validateSync(pickVariables(schema, environment), { abortEarly: false });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new ConfigurationError(
      `Invalid environment: ${error.errors.join("; ")}. See .env.example.`,
    );
  }
}

/** For an optional provider: null when none of its variables is set, and an error when only some are. */
export function readOptionalEnvironment<Schema extends AnyObjectSchema>(
  schema: Schema,
  environment: Environment,
): InferType<Schema> | null {
  const isConfigured = Object.keys(pickVariables(schema, environment)).length > 0;
  return isConfigured ? readEnvironment(schema, environment) : null;
}
