import type { DampingChart, PressureChart } from "../../types.ts";

export const PRESSURE_CHARTS: PressureChart[] = [
  {
    model: "Diamond D1",
    years: [2020, 2020],
    interpolation: "step",
    inputs: [120, 140, 160, 180, 200, 220, 240, 260],
    pressuresPsi: [90, 105, 120, 125, 130, 135, 140],
    sourceType: "transcribed",
    sources: [
      "https://tech.dvosuspension.com/wp-content/uploads/2020/09/DVO-Set-Up-Guide-2020-v4.pdf",
    ],
  },
  {
    model: "Onyx SC D1",
    years: [2020, 2020],
    interpolation: "step",
    inputs: [120, 140, 160, 180, 200, 220, 240, 260],
    pressuresPsi: [62.5, 72.5, 77.5, 82.5, 87.5, 92.5, 97.5],
    sourceType: "transcribed",
    sources: [
      "https://tech.dvosuspension.com/wp-content/uploads/2020/09/DVO-Set-Up-Guide-2020-v4.pdf",
    ],
  },
  {
    model: "Sapphire 34 D1",
    years: [2020, 2020],
    interpolation: "step",
    inputs: [120, 140, 160, 180, 200, 220, 240, 260],
    pressuresPsi: [65, 80, 90, 100, 110, 120, 130],
    sourceType: "transcribed",
    sources: [
      "https://tech.dvosuspension.com/wp-content/uploads/2020/09/DVO-Set-Up-Guide-2020-v4.pdf",
    ],
  },
  {
    model: "Topaz T3 Air",
    years: [2020, 2020],
    interpolation: "step",
    inputs: [120, 140, 160, 180, 200, 220, 240, 260],
    pressuresPsi: [145, 157.5, 170, 182.5, 200, 220, 240],
    sourceType: "transcribed",
    sources: [
      "https://tech.dvosuspension.com/wp-content/uploads/2020/10/DVO-Set-Up-Guide-shock-2020.pdf",
    ],
  },
];

export const DAMPING_CHARTS: DampingChart[] = [
  {
    model: "Diamond D1",
    indexedBy: "airPressure",
    interpolation: "step",
    inputs: [0, 110, 120, 130, 140],
    clicks: { lsr: [20, 16, 12, 8, 4] },
    sourceType: "transcribed",
    sources: [
      "https://tech.dvosuspension.com/wp-content/uploads/2020/09/DVO-Set-Up-Guide-2020-v4.pdf",
    ],
  },
  {
    model: "Onyx SC D1",
    indexedBy: "airPressure",
    interpolation: "step",
    inputs: [0, 75, 80, 85, 95],
    clicks: { lsr: [20, 16, 12, 8, 4] },
    sourceType: "transcribed",
    sources: [
      "https://tech.dvosuspension.com/wp-content/uploads/2020/09/DVO-Set-Up-Guide-2020-v4.pdf",
    ],
  },
  {
    model: "Sapphire 34 D1",
    indexedBy: "airPressure",
    interpolation: "step",
    inputs: [0, 95, 105, 115, 125],
    clicks: { lsr: [20, 16, 12, 8, 4] },
    sourceType: "transcribed",
    sources: [
      "https://tech.dvosuspension.com/wp-content/uploads/2020/09/DVO-Set-Up-Guide-2020-v4.pdf",
    ],
  },
  {
    model: "Topaz T3 Air",
    damperId: "Topaz T3",
    indexedBy: "weightLb",
    interpolation: "step",
    inputs: [120, 140, 160, 180, 200, 220, 240],
    clicks: { lsr: [8, 6, 5, 4, 3, 2, 1] },
    sourceType: "transcribed",
    sources: [
      "https://tech.dvosuspension.com/wp-content/uploads/2020/10/DVO-Set-Up-Guide-shock-2020.pdf",
    ],
  },
];
