import type { PressureChart } from "../../types.ts";

export const PRESSURE_CHARTS: PressureChart[] = [
  {
    model: "RXF36 m.2 Air",
    years: [2020, 2025],
    travelMm: [140, 170],
    interpolation: "linear",
    inputs: [110, 132, 154, 176, 198, 220, 243, 265],
    pressuresPsi: [70, 80, 90, 100, 110, 120, 130, 140],
    secondaryPressuresPsi: [160, 170, 180, 190, 200, 210, 220, 230],
    isEstimate: true,
    sourceType: "transcribed",
    sources: ["Öhlins RXF36 m.2 owner's manual 07258-07"],
  },
  {
    model: "RXF38 m.2",
    years: [2021, null],
    travelMm: [160, 180],
    interpolation: "linear",
    inputs: [110, 132, 154, 176, 198, 220, 243, 265],
    pressuresPsi: [70, 80, 90, 100, 110, 120, 130, 140],
    secondaryPressuresPsi: [160, 170, 180, 190, 200, 210, 220, 230],
    isEstimate: true,
    sourceType: "transcribed",
    sources: [
      "https://www.ohlins.eu/download/db/Ohlins_Europe_owners-manual-oehlins-mtb-front--00003536.pdf",
    ],
  },
];
