export { AddComponentScreen as default } from "@/components/bike/add-component-screen";
