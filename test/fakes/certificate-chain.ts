import { execFileSync } from "node:child_process";
import { createPrivateKey, X509Certificate } from "node:crypto";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { SignJWT } from "jose";

/** Apple's verifier requires these extensions on the intermediate and on the leaf. */
const INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1";
const LEAF_OID = "1.2.840.113635.100.6.11.1";

export interface CertificateChain {
  root: X509Certificate;
  /** Returns a JWS in the App Store's format. */
  signPayload: (payload: object) => Promise<string>;
}

/** Creates a root, an intermediate and a leaf shaped like Apple's. It needs OpenSSL 3. */
export function createCertificateChain(): CertificateChain {
  const directory = mkdtempSync(join(tmpdir(), "detent-certificates-"));

  function createCertificate(name: string, issuer?: { name: string; oid: string }) {
    const options = [
      `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -noenc -subj /CN=${name}`,
      `-keyout ${name}.key -out ${name}.pem`,
    ];
    if (issuer) {
      options.push(
        `-CA ${issuer.name}.pem -CAkey ${issuer.name}.key -addext ${issuer.oid}=ASN1:NULL`,
      );
    }
    execFileSync("openssl", options.join(" ").split(" "), { cwd: directory, stdio: "pipe" });
    return new X509Certificate(readFileSync(join(directory, `${name}.pem`)));
  }

  const root = createCertificate("root");
  const intermediate = createCertificate("intermediate", { name: "root", oid: INTERMEDIATE_OID });
  const leaf = createCertificate("leaf", { name: "intermediate", oid: LEAF_OID });
  const leafKey = createPrivateKey(readFileSync(join(directory, "leaf.key")));
  rmSync(directory, { recursive: true });

  const x5c = [leaf, intermediate, root].map(({ raw }) => raw.toString("base64"));
  return {
    root,
    signPayload: (payload) =>
      new SignJWT({ ...payload, signedDate: Date.now() })
        .setProtectedHeader({ alg: "ES256", x5c })
        .sign(leafKey),
  };
}
