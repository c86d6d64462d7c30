const { FONT_FAMILIES, THEME_COLORS } = require("./constants/tokens.ts");

// ThemeView sets these variables from the active theme.
const colors = Object.fromEntries(
  Object.keys(THEME_COLORS.dark).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: { relative: true, files: ["./components/**/*.{ts,tsx}"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: { extend: { colors, fontFamily: FONT_FAMILIES } },
};
