import { generateKeyPairSync, X509Certificate } from "node:crypto";

import jsrsasign from "jsrsasign";

const AUTHORITY_EXTENSION = { extname: "basicConstraints", cA: true };
// Apple's verifier requires these marker extensions, whose value is an ASN.1 NULL.
const INTERMEDIATE_EXTENSION = { extname: "1.2.840.113635.100.6.2.1", extn: "0500" };
const LEAF_EXTENSION = { extname: "1.2.840.113635.100.6.11.1", extn: "0500" };

function createIdentity(commonName: string) {
  const keyPair = generateKeyPairSync("ec", {
    namedCurve: "P-256",
    publicKeyEncoding: { type: "spki", format: "pem" },
    privateKeyEncoding: { type: "pkcs8", format: "pem" },
  });
  return { name: { str: `/CN=${commonName}` }, ...keyPair };
}
type Identity = ReturnType<typeof createIdentity>;

/** Returns the certificate as DER. */
function issueCertificate(subject: Identity, issuer: Identity, extensions: { extname: string }[]) {
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: subject.name,
    sbjpubkey: subject.publicKey,
    issuer: issuer.name,
    cakey: issuer.privateKey,
    sigalg: "SHA256withECDSA",
    notbefore: "270101000000Z",
    notafter: "280101000000Z",
    ext: extensions,
  });
  return new X509Certificate(certificate.getPEM()).raw;
}

/** Returns a self-signed chain, leaf first, for payloads whose `signedDate` is in 2027. */
export function createAppStoreChain() {
  const [root, intermediate, leaf] = ["Root", "Intermediate", "Leaf"].map(createIdentity);
  const rootCertificate = issueCertificate(root, root, [AUTHORITY_EXTENSION]);
  return {
    rootCertificate,
    certificates: [
      issueCertificate(leaf, intermediate, [LEAF_EXTENSION]),
      issueCertificate(intermediate, root, [AUTHORITY_EXTENSION, INTERMEDIATE_EXTENSION]),
      rootCertificate,
    ],
    signingKey: leaf.privateKey,
  };
}
