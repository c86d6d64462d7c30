export { ComponentScreen as default } from "@/components/service/component-screen";
