export { BaselineScreen as default } from "@/components/baseline/baseline-screen";
