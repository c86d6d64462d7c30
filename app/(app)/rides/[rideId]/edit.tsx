export { EditRideScreen as default } from "@/components/ride/edit-ride-screen";
