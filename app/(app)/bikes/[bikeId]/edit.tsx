export { EditBikeScreen as default } from "@/components/bike/edit-bike-screen";
