export { TuneChatScreen as default } from "@/components/tune/chat/tune-chat-screen";
