import { generateKeyPairSync, X509Certificate, type KeyObject } from "node:crypto";

import { SignJWT } from "jose";
import jsrsasign from "jsrsasign";

/** Apple's verifier requires these extensions on the intermediate and on the leaf. */
const INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1";
const LEAF_OID = "1.2.840.113635.100.6.11.1";
const ASN1_NULL_HEX = "0500";

export interface CertificateChain {
  root: X509Certificate;
  /** Returns a JWS in the App Store's format. */
  signPayload: (payload: object) => Promise<string>;
}

interface Subject {
  name: string;
  privateKey: KeyObject;
  certificate: X509Certificate;
}

/** Without an issuer, the certificate is self-signed. */
function createSubject(name: string, extensionOids: string[], issuer?: Subject): Subject {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const signer = issuer ?? { name, privateKey };
  const pem = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${signer.name}` },
    notbefore: "200101000000Z",
    notafter: "491231000000Z",
    sbjpubkey: publicKey.export({ type: "spki", format: "pem" }).toString(),
    ext: [
      { extname: "basicConstraints", cA: true },
      ...extensionOids.map((extname) => ({ extname, extn: ASN1_NULL_HEX })),
    ],
    sigalg: "SHA256withECDSA",
    cakey: signer.privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
  }).getPEM();
  return { name, privateKey, certificate: new X509Certificate(pem) };
}

/** Creates a root, an intermediate and a leaf shaped like Apple's. */
export function createCertificateChain(): CertificateChain {
  const root = createSubject("root", []);
  const intermediate = createSubject("intermediate", [INTERMEDIATE_OID], root);
  const leaf = createSubject("leaf", [LEAF_OID], intermediate);

  const x5c = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.raw.toString("base64"),
  );
  return {
    root: root.certificate,
    signPayload: (payload) =>
      new SignJWT({ ...payload, signedDate: Date.now() })
        .setProtectedHeader({ alg: "ES256", x5c })
        .sign(leaf.privateKey),
  };
}
