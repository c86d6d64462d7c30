import { createHmac, hkdfSync, randomBytes } from "node:crypto";

import { compactDecrypt, CompactEncrypt } from "jose";

const KEY_BYTES = 32;

/** Protects stored secrets with keys derived from SERVER_SECRET. */
export interface Keyring {
  /** A keyed hash, so that short inputs such as sign-in codes cannot be guessed from a database dump. */
  hashText: (text: string) => string;
  encryptText: (plaintext: string) => Promise<string>;
  decryptText: (ciphertext: string) => Promise<string>;
}

export function createKeyring(serverSecret: string): Keyring {
  const deriveKey = (purpose: string) =>
    new Uint8Array(hkdfSync("sha256", serverSecret, "", purpose, KEY_BYTES));
  const hashKey = deriveKey("hash");
  const encryptionKey = deriveKey("encryption");

  return {
    hashText: (text) => createHmac("sha256", hashKey).update(text).digest("base64url"),
    encryptText: (plaintext) =>
      new CompactEncrypt(new TextEncoder().encode(plaintext))
        .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
        .encrypt(encryptionKey),
    decryptText: async (ciphertext) =>
      new TextDecoder().decode((await compactDecrypt(ciphertext, encryptionKey)).plaintext),
  };
}

/** Returns 256 random bits in base64url. */
export function generateToken(): string {
  return randomBytes(KEY_BYTES).toString("base64url");
}
