import logo from "@iconify-icons/logos/google-icon";

export const GOOGLE_BRAND = {
  label: "Continue with Google",
  logo,
  dark: { backgroundColor: "#131314", borderColor: "#8E918F", color: "#E3E3E3" },
  light: { backgroundColor: "#FFFFFF", borderColor: "#747775", color: "#1F1F1F" },
};
