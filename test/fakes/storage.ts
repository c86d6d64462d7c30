import type { SecureStorage } from "@/platform/secure-storage";
import type { KeyValueStorage } from "@/platform/storage";

/** In-memory storage whose writes can be made to fail. */
export class FakeStorage implements KeyValueStorage, SecureStorage {
  readonly entries = new Map<string, string>();
  /** The number of keys that can still be written or removed. 0 simulates a full disk or a killed app. */
  remainingWriteCount = Infinity;

  getItem = (key: string) => Promise.resolve(this.entries.get(key) ?? null);

  getAllKeys = () => Promise.resolve([...this.entries.keys()]);

  multiGet = (keys: readonly string[]) =>
    Promise.resolve(keys.map((key) => [key, this.entries.get(key) ?? null] as const));

  setItem = (key: string, value: string) => this.runWrite(() => this.entries.set(key, value));

  removeItem = (key: string) => this.runWrite(() => this.entries.delete(key));

  /** Not atomic, as on iOS. */
  multiRemove = async (keys: readonly string[]) => {
    for (const key of keys) await this.removeItem(key);
  };

  private runWrite(write: () => void): Promise<void> {
    if (this.remainingWriteCount <= 0) return Promise.reject(new Error("storage write failed"));
    this.remainingWriteCount -= 1;
    write();
    return Promise.resolve();
  }
}
