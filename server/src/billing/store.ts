export interface BillingStore {
  name: "appStore" | "playStore";
}
