export { CorrectComponentScreen as default } from "@/components/bike/correct-component-screen";
