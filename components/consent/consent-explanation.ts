/** What the user agrees to. It must match the fields of AdviceContext and BaselineContext. */
export const CONSENT_EXPLANATION = {
  purpose:
    "Detent can ask an AI model, run by another company, to work out your advice. It understands more of your own words than the built-in rules do.",
  sentData:
    "It gets your bike, its settings and what you’ve tried, your weight and riding style, your ride ratings and notes, and what you type in a tune.",
  withheldData: "It never gets your email address, or anything from Strava or Apple Health.",
};
