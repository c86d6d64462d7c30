export { SetupDetailScreen as default } from "@/components/setup/setup-detail-screen";
