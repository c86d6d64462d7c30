export { RideDetailScreen as default } from "@/components/ride/ride-detail-screen";
