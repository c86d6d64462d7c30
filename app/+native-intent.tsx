export { filterAuthRedirect as redirectSystemPath } from "@/components/auth/filter-auth-redirect";
