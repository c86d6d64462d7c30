import { readFile } from "node:fs/promises";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { array, type Schema } from "yup";

interface Evaluation<Case, Output> {
  /** The npm script's name, for the usage message. */
  command: string;
  caseSchema: Schema<Case>;
  /** Returns the object that `--json` prints for one case. */
  evaluateCase: (evaluationCase: Case) => Promise<Output>;
  printScores: (results: { evaluationCase: Case; output: Output }[]) => void;
}

async function evaluateFile<Case, Output>(evaluation: Evaluation<Case, Output>): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { json: { type: "boolean" } },
    allowPositionals: true,
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1)
    throw new Error(`Usage: npm run --silent ${evaluation.command} -- FILE [--json]`);

  // npm runs a script in the project root and sets INIT_CWD to the caller's directory.
  const fileText = await readFile(resolve(process.env.INIT_CWD ?? "", filePath), "utf8");
  const cases = await array(evaluation.caseSchema).required().validate(JSON.parse(fileText));

  const results = [];
  for (const evaluationCase of cases) {
    const output = await evaluation.evaluateCase(evaluationCase);
    if (values.json) console.log(JSON.stringify(output));
    results.push({ evaluationCase, output });
  }
  if (!values.json) evaluation.printScores(results);
}

/** Runs `FILE [--json]` from the command line. An error prints one line and sets exit code 1. */
export function runEvaluation<Case, Output>(evaluation: Evaluation<Case, Output>): void {
  evaluateFile(evaluation).catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
