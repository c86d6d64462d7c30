import { screen } from "@testing-library/react-native";

import { pressButton, selectOption } from "./interactions";

export async function requestAdvice(symptomLabel: string): Promise<void> {
  await selectOption(symptomLabel);
  await pressButton("Get advice");
}

/** Answers each follow-up with "Not sure" until the proposal shows. Returns the number of questions. */
export async function skipQuestions(): Promise<number> {
  for (let questionCount = 0; ; questionCount += 1) {
    await screen.findByText(new RegExp(`^(Question ${questionCount + 1} of|Try this$)`));
    if (screen.queryByText("Try this")) return questionCount;
    await pressButton("Not sure");
  }
}
