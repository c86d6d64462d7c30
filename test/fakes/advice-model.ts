import type { Advice, AdviceContext, AdviceModel, AdviceOptions } from "@detent/domain/advice";
import type { BaselineContext } from "@detent/domain/baseline";
import type { SetupValue } from "@detent/domain/records";

/** A value is returned, an error is thrown, and a function decides when to reply. */
type CannedReply<Value> = Value | Error | (() => Promise<Value>);

function takeReply<Value extends object>(replies: CannedReply<Value>[]): Promise<Value> {
  const reply = (replies.length > 1 ? replies.shift() : replies[0]) ?? new Error("no canned reply");
  if (reply instanceof Error) return Promise.reject(reply);
  return typeof reply === "function" ? reply() : Promise.resolve(reply);
}

/** A language model that gives its canned replies in order and repeats the last. It ignores `signal`. */
export class FakeAdviceModel implements AdviceModel {
  readonly source = "languageModel";
  adviceCalls: (AdviceOptions & { context: AdviceContext })[] = [];
  baselineCalls: BaselineContext[] = [];
  private adviceReplies: CannedReply<Advice>[] = [];
  private baselineReplies: CannedReply<SetupValue[]>[] = [];

  /** Also clears `adviceCalls`. */
  setAdviceReplies(...replies: CannedReply<Advice>[]): void {
    this.adviceReplies = replies;
    this.adviceCalls = [];
  }

  /** Also clears `baselineCalls`. */
  setBaselineReplies(...replies: CannedReply<SetupValue[]>[]): void {
    this.baselineReplies = replies;
    this.baselineCalls = [];
  }

  advise(context: AdviceContext, options: AdviceOptions): Promise<Advice> {
    this.adviceCalls.push({ ...options, context });
    return takeReply(this.adviceReplies);
  }

  generateBaseline(context: BaselineContext): Promise<SetupValue[]> {
    this.baselineCalls.push(context);
    return takeReply(this.baselineReplies);
  }
}
