import logo from "@iconify-icons/logos/apple";

export const APPLE_BRAND = {
  label: "Continue with Apple",
  logo,
  dark: { backgroundColor: "#FFFFFF", borderColor: "#FFFFFF", color: "#000000" },
  light: { backgroundColor: "#000000", borderColor: "#000000", color: "#FFFFFF" },
};
