export { AddBikeScreen as default } from "@/components/bike/add-bike-screen";
