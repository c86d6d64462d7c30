export { LogRideScreen as default } from "@/components/ride/log-ride-screen";
