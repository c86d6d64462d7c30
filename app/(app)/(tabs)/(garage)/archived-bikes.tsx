export { ArchivedBikesScreen as default } from "@/components/garage/archived-bikes-screen";
