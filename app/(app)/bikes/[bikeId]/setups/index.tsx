export { SetupHistoryScreen as default } from "@/components/setup/setup-history-screen";
