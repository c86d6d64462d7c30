import type { SuspensionKind, TuneEnd } from "../records/index.ts";

interface SymptomChip {
  /** Sent as the symptom's text. */
  label: string;
  ends: readonly SuspensionKind[];
}

/** The most common symptoms come first. */
const SYMPTOM_CHIPS: readonly SymptomChip[] = [
  { label: "Harsh on small bumps", ends: ["fork", "shock"] },
  { label: "Bottoming out", ends: ["fork", "shock"] },
  { label: "Dives under braking", ends: ["fork"] },
  { label: "Bucks on jumps", ends: ["shock"] },
  { label: "Packs down", ends: ["fork", "shock"] },
  { label: "Bouncy", ends: ["fork", "shock"] },
  { label: "Not using travel", ends: ["fork", "shock"] },
  { label: "Harsh on big hits", ends: ["fork", "shock"] },
  { label: "Front washes out", ends: ["fork"] },
  { label: "Sore hands", ends: ["fork"] },
  { label: "Kicks back or tops out", ends: ["fork"] },
  { label: "Kicks on square edges", ends: ["shock"] },
  { label: "Wallows", ends: ["shock"] },
  { label: "Pedal bob", ends: ["shock"] },
  { label: "Pedal strikes", ends: ["shock"] },
  { label: "Dead, no pop", ends: ["fork", "shock"] },
  { label: "Pitches me forward", ends: ["fork", "shock"] },
  { label: "Skips and loses grip", ends: ["fork", "shock"] },
  { label: "Too soft", ends: ["fork", "shock"] },
  { label: "Too firm", ends: ["fork", "shock"] },
];

export function listSymptomLabels(end: TuneEnd): string[] {
  return SYMPTOM_CHIPS.filter(({ ends }) => end === "both" || ends.includes(end)).map(
    ({ label }) => label,
  );
}
