export type StoreBilling = object;

export function createStoreBilling(): StoreBilling {
  return {};
}
