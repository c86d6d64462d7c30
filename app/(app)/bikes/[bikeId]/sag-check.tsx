export { SagCheckScreen as default } from "@/components/sag/sag-check-screen";
