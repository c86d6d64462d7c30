import type { CatalogBrand } from "../types.ts";

export const PUSH: CatalogBrand = {
  name: "PUSH",
  aliases: ["PUSH Industries"],
  models: [
    {
      name: "ElevenSix",
      aliases: ["11.6", "Eleven Six"],
      kind: "shock",
      years: [2015, null],
      damperIds: ["ElevenSix"],
      springTypes: ["coil"],
      sourceType: "review",
      sources: [
        "https://www.mtbr.com/threads/mtbr-best-of-2016-awards-rear-shock.1171498/",
        "https://nzmountainbiker.com/products-reviews/push-elevensix-shock",
        "https://cdn.shopify.com/s/files/1/0519/4441/files/11.6_Manual.pdf",
      ],
    },
  ],
  dampers: [
    {
      id: "ElevenSix",
      name: "ElevenSix",
      aliases: ["11.6"],
      kind: "shock",
      years: [2015, null],
      adjusters: [
        { name: "Valve selector", role: "other", positions: ["Valve 1", "Valve 2"] },
        { name: "LSC", role: "lsc", location: "Dial on each compression valve." },
        { name: "HSC", role: "hsc", location: "Dial on each compression valve." },
        { name: "LSR", role: "lsr", location: "Dial on the shaft-end eyelet." },
      ],
      behavior: [
        "Each of the two valves has its own HSC and LSC, and the lever chooses which is in use.",
        "The valving is built for the original rider and frame.",
      ],
      sourceType: "review",
      sources: [
        "https://www.mtbr.com/threads/mtbr-best-of-2016-awards-rear-shock.1171498/",
        "https://nzmountainbiker.com/products-reviews/push-elevensix-shock",
      ],
    },
  ],
  pressureCharts: [],
  dampingCharts: [],
};
