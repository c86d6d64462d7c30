export { ReplaceComponentScreen as default } from "@/components/bike/replace-component-screen";
