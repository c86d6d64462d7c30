export type ParsedNumberInput =
  | { kind: "number"; value: number }
  | { kind: "empty" }
  | { kind: "ambiguous" }
  | { kind: "invalid" };

/** "1,200" and "1.200" each mean 1200 in some locales and 1.2 in others. */
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the thousands separator of "1,200.50", "1.200,50", "1 200" or "1'200". */
const GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}([., '’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

/** Parses a number as it is typed, with a decimal point or a decimal comma. */
export function parseNumberInput(input: string): ParsedNumberInput {
  // NFKC turns full-width digits and non-breaking spaces into their ASCII forms.
  const text = input.normalize("NFKC").replace("−", "-").trim();
  if (text === "") return { kind: "empty" };
  if (AMBIGUOUS_PATTERN.test(text)) return { kind: "ambiguous" };

  const thousandsSeparator = GROUPED_PATTERN.exec(text)?.[1];
  const ungroupedText = thousandsSeparator ? text.replaceAll(thousandsSeparator, "") : text;
  if (!UNGROUPED_PATTERN.test(ungroupedText)) return { kind: "invalid" };
  return { kind: "number", value: Number(ungroupedText.replace(",", ".")) };
}

/** Returns the number in `input`, or null when it is empty, ambiguous or invalid. */
export function readNumberInput(input: string): number | null {
  const parsedInput = parseNumberInput(input);
  return parsedInput.kind === "number" ? parsedInput.value : null;
}
