import { ConfigurationError } from "./environment.ts";

/** Accepts `\n` for a line break, because many hosts allow only single-line variables. */
export function parsePemVariable<Name extends string, Value>(
  variables: Record<NoInfer<Name>, string>,
  name: Name,
  parsePem: (pem: string) => Value,
): Value {
  try {
    return parsePem(variables[name].replaceAll("\\n", "\n"));
  } catch {
    throw new ConfigurationError(
      `Invalid environment: ${name} must be PEM text. See .env.example.`,
    );
  }
}
