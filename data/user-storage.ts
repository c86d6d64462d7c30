import type { KeyValueStorage } from "@/platform/storage";

/** A change to any stored shape needs a new version and a migration from the earlier ones. */
const STORAGE_FORMAT_VERSION = 1;

/** JSON values of one user on this device. Keys are relative to a prefix with the user's id. */
export class UserStorage {
  private readonly userPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.userPrefix = `v${STORAGE_FORMAT_VERSION}/users/${userId}/`;
  }

  async readValue(key: string): Promise<unknown> {
    return JSON.parse((await this.storage.getItem(this.userPrefix + key)) ?? "null");
  }

  /** Returns the entries whose key starts with `keyPrefix`, sorted by key. */
  async readEntries(keyPrefix: string): Promise<{ key: string; value: unknown }[]> {
    const fullKeys = await this.listFullKeys(keyPrefix);
    if (fullKeys.length === 0) return [];
    const entries = await this.storage.multiGet(fullKeys.sort());
    return entries.map(([fullKey, json]) => ({
      key: fullKey.slice(this.userPrefix.length),
      value: JSON.parse(json ?? "null") as unknown,
    }));
  }

  /** One value is written whole or not at all. */
  async writeValue(key: string, value: unknown): Promise<void> {
    await this.storage.setItem(this.userPrefix + key, JSON.stringify(value));
  }

  async removeValues(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.storage.multiRemove(keys.map((key) => this.userPrefix + key));
  }

  async removeEntries(keyPrefix: string): Promise<void> {
    const fullKeys = await this.listFullKeys(keyPrefix);
    if (fullKeys.length > 0) await this.storage.multiRemove(fullKeys);
  }

  private async listFullKeys(keyPrefix: string): Promise<string[]> {
    const fullPrefix = this.userPrefix + keyPrefix;
    return (await this.storage.getAllKeys()).filter((fullKey) => fullKey.startsWith(fullPrefix));
  }
}
