import { describe, expect, it } from "vitest";

import { runRuleBasedTune } from "@/test/builders/advice";
import { SHOCK_ID } from "@/test/builders/records";

it.each([
  ["bottoms out and there's oil running down the leg. more air?", "seal has failed"],
  ["keeps going soft", "Losing air"],
  ["sucked itself down", "Don’t open it"],
  ["stays down after I push it", "Don’t open it"],
  ["harsh, with a knock on every bump", "worn bushings"],
  ["crown creaks under braking", "before you ride again"],
  ["too bouncy and the red knob does nowt", "Clicks can’t help"],
  ["slurping noise", "damper service"],
  ["hairline mark on the arch, also dives", "That’s damage"],
  ["harsh, never been serviced", "friction"],
  ["clunks on landings but never bottoms", "No setting cures a noise"],
  ["harsh ever since a river crossing", "settings haven’t"],
  ["too soft, and pumping it up makes no difference", "worn or failing part"],
  ["not as plush as it was", "settings haven’t"],
  ["a pogo stick on any setting", "worn or failing part"],
  ["used to be plush, now it's a plank", "settings haven’t"],
])("recommends a service for %j", async (text, expectedText) => {
  const { result, conclusion } = await runRuleBasedTune(text);

  expect({ result, kind: conclusion.kind }).toEqual({ result: [], kind: "service" });
  expect(conclusion.text).toContain(expectedText);
});

it.each([
  "no knocks or leaks, it just dives",
  "dives, with a faint oil film on the legs",
  "new seals and oil, still harsh",
  "tops out with the rebound 12 clicks from closed",
  "sits on the bumper in every berm",
  "my arms are knackered",
  "knocked 5 psi off and it dives",
  "started hitting bigger jumps and it bottoms",
])("proposes a change for %j", async (text) => {
  const { conclusion } = await runRuleBasedTune(text);

  expect(conclusion.kind).toBe("changes");
});

it("names the component that the text names", async () => {
  const { conclusion } = await runRuleBasedTune("the rear is leaking", { end: "both" });

  expect(conclusion.componentId).toBe(SHOCK_ID);
});

it("recommends a service for a fault in a reply", async () => {
  const { conclusion } = await runRuleBasedTune("Bouncy", { replies: { fault: "Leaking oil" } });

  expect(conclusion.kind).toBe("service");
});

describe("when the user rules out faults", () => {
  const replies = { fault: "None of these" };

  it("drops a suspected fault", async () => {
    const { conclusion } = await runRuleBasedTune("bouncy and it hisses", { replies });

    expect(conclusion.kind).toBe("changes");
  });

  it("keeps a stated fault", async () => {
    const { conclusion } = await runRuleBasedTune("bouncy and it leaks oil", { replies });

    expect(conclusion.kind).toBe("service");
  });
});
