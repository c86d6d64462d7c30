export interface OAuthProvider {
  name: "apple" | "google";
}
