export { EditSetupScreen as default } from "@/components/setup-editor/edit-setup-screen";
