import { expect, it } from "vitest";

import { buildContext } from "@/test/builders/advice";

import { TUNE_ENDS, type TuneEnd } from "../../records/index.ts";
import { listSymptomLabels } from "../../symptoms/index.ts";
import { buildDiagnosis } from "./diagnosis.ts";
import { readConversation } from "./read-conversation.ts";

function diagnoseText(text: string, end: TuneEnd) {
  const context = buildContext(text, { end });
  const { symptoms, isRecognized } = buildDiagnosis(context, readConversation(context));
  return {
    symptoms: symptoms.flatMap(({ symptom, ends }) => ends.map((kind) => `${kind} ${symptom.id}`)),
    isRecognized,
  };
}

it.each(TUNE_ENDS)("recognizes every symptom chip for end %s", (end) => {
  const unknownLabels = listSymptomLabels(end).filter(
    (label) => !diagnoseText(label, end).isRecognized,
  );

  expect(unknownLabels).toEqual([]);
});

it.each<[string, TuneEnd, string]>([
  ["like a jackhammer on washboard", "fork", "smallBumpHarshness"],
  ["folds when I'm on the anchors", "fork", "brakeDive"],
  ["keeps blowing thru its travel", "fork", "bottoming"],
  ["gets harsh on repeated hits", "fork", "packing"],
  ["added a third token and can't use the travel", "fork", "tooProgressive"],
  ["not firm enough", "fork", "tooSoft"],
  ["it was harsh so I let air out, now it dives", "fork", "brakeDive"],
  ["sluggish now that it's freezing", "fork", "coldWeather"],
  ["cold morning and it tops out", "fork", "kickback"],
  ["30% sag and I can't use the travel", "fork", "tooProgressive"],
  ["blows through its travel but never bottoms", "shock", "tooSoft"],
  ["bottoms on drops, never bottoms on the flat", "shock", "bottoming"],
  ["donkey kicks off lips", "shock", "bucking"],
  ["not harsh, never bottoms, just boingy", "shock", "pogo"],
  ["hangs up on ledges", "shock", "squareEdgeKick"],
  ["keep clipping my cranks", "shock", "pedalStrikes"],
  ["went from 12 bar to 15 bar and it's worse", "shock", "tooFirm"],
])("reads %j on the %s as %s", (text, end, expectedId) => {
  expect(diagnoseText(text, end).symptoms).toEqual([`${end} ${expectedId}`]);
});

it("assigns two symptoms to the ends that the text names", () => {
  const { symptoms } = diagnoseText("front is chattery but the rear bottoms", "both");

  expect(symptoms).toEqual(["shock bottoming", "fork smallBumpHarshness"]);
});

it("reads wallowing at the fork as brakeDive", () => {
  expect(diagnoseText("Wallows", "fork").symptoms).toEqual(["fork brakeDive"]);
});

it("infers a symptom from two hints and leaves it unrecognized", () => {
  expect(diagnoseText("it pulses with my cadence", "shock")).toEqual({
    symptoms: ["shock pedalBob"],
    isRecognized: false,
  });
});

it("infers nothing from one hint", () => {
  expect(diagnoseText("it pulses", "shock").symptoms).toEqual([]);
});

it("does not infer a symptom that the text denies", () => {
  expect(diagnoseText("takes the whole stroke but never bottoms", "shock").symptoms).toEqual([]);
});
