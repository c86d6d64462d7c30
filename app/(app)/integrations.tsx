export { IntegrationsScreen as default } from "@/components/integrations/integrations-screen";
