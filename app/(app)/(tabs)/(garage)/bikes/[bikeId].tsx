export { BikeDetailScreen as default } from "@/components/bike-detail/bike-detail-screen";
