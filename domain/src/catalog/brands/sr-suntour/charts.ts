import type { PressureChart } from "../../types.ts";

export const PRESSURE_CHARTS: PressureChart[] = [
  {
    model: "Durolux38",
    years: [2022, 2022],
    interpolation: "linear",
    inputs: [121, 143, 165, 187, 209],
    pressuresPsi: [40, 50, 60, 70, 85],
    sourceType: "transcribed",
    sources: [
      "https://www.srsuntour.com/fileadmin/user_upload/Downloads/Consumer/Bike/Owners%20manuals/General_Fork_Manual/EN_MY22_SUS_fork_user_manual-20210820.pdf",
    ],
  },
  {
    model: "Auron35",
    years: [2022, 2022],
    interpolation: "linear",
    inputs: [121, 143, 165, 187, 209],
    pressuresPsi: [50, 60, 70, 85, 105],
    sourceType: "transcribed",
    sources: [
      "https://www.srsuntour.com/fileadmin/user_upload/Downloads/Consumer/Bike/Owners%20manuals/General_Fork_Manual/EN_MY22_SUS_fork_user_manual-20210820.pdf",
    ],
  },
  {
    model: "Zeron35",
    years: [2022, 2022],
    interpolation: "linear",
    inputs: [121, 143, 165, 187, 209],
    pressuresPsi: [50, 60, 70, 85, 105],
    sourceType: "transcribed",
    sources: [
      "https://www.srsuntour.com/fileadmin/user_upload/Downloads/Consumer/Bike/Owners%20manuals/General_Fork_Manual/EN_MY22_SUS_fork_user_manual-20210820.pdf",
    ],
  },
];
