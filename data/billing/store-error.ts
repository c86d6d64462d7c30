/** The device's store is unreachable or refused a call. */
export class StoreError extends Error {}

export function throwStoreError(cause: unknown): never {
  throw new StoreError("the store rejected the call", { cause });
}
