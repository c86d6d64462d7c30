export { TuneHistoryScreen as default } from "@/components/tune/history/tune-history-screen";
