export { LogServiceScreen as default } from "@/components/service/log-service-screen";
