export { TaskScreen as default } from "@/components/service/task-screen";
