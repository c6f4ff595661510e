import { X509Certificate } from "node:crypto";
import { Router } from "express";
import { SignJWT } from "jose";
import { KJUR } from "jsrsasign";
import { generateAppleKeyPair, toPem } from "../google/credential-files.js";

// Apple's library requires these extensions, and checks validity against the system clock.
const APPLE_INTERMEDIATE_EXTENSION = { extname: "1.2.840.113635.100.6.2.1", extn: "0500" };
const APPLE_LEAF_EXTENSION = { extname: "1.2.840.113635.100.6.11.1", extn: "0500" };
const CA_EXTENSION = { extname: "basicConstraints", cA: true };
const OCSP_SIGNER_EXTENSION = { extname: "extKeyUsage", array: ["ocspSigning"] };
const VALID_FROM = "20200101000000Z";
const VALID_UNTIL = "21000101000000Z";

function issueCertificate(name, issuer, extensions) {
  const { privateKey, publicKey } = generateAppleKeyPair();
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: VALID_FROM,
    notafter: VALID_UNTIL,
    sbjpubkey: toPem(publicKey),
    ext: extensions,
    sigalg: "SHA256withECDSA",
    cakey: toPem(issuer?.privateKey ?? privateKey),
  });
  return { name, issuer, privateKey, pem: certificate.getPEM() };
}

function createOcspResponse({ issuer, pem }) {
  const signer = issueCertificate("ocsp", issuer, [OCSP_SIGNER_EXTENSION]);
  const certid = { issuerCert: issuer.pem, subjectCert: pem, alg: "sha256" };
  const response = new KJUR.asn1.ocsp.OCSPResponse({
    resstatus: 0,
    restype: "ocspBasic",
    respid: { name: { str: "/CN=ocsp" } },
    prodat: VALID_FROM,
    array: [
      { certid, status: { status: "good" }, thisupdate: VALID_FROM, nextupdate: VALID_UNTIL },
    ],
    sigalg: "SHA256withECDSA",
    reskey: toPem(signer.privateKey),
    certs: [signer.pem],
  });
  return Buffer.from(response.tohex(), "hex");
}

/** Generates a certificate chain like Apple's. `ocspRouter` must be served at `origin`. */
export function createCertificateAuthority(origin) {
  function issueWithOcsp(name, issuer, extensions) {
    const ocsp = { extname: "authorityInfoAccess", array: [{ ocsp: `${origin}/ocsp/${name}` }] };
    return issueCertificate(name, issuer, [...extensions, ocsp]);
  }

  const root = issueCertificate("root", undefined, [CA_EXTENSION]);
  const intermediate = issueWithOcsp("intermediate", root, [
    CA_EXTENSION,
    APPLE_INTERMEDIATE_EXTENSION,
  ]);
  const leaf = issueWithOcsp("leaf", intermediate, [APPLE_LEAF_EXTENSION]);
  const x5c = [leaf, intermediate, root].map(({ pem }) =>
    new X509Certificate(pem).raw.toString("base64"),
  );

  const ocspRouter = Router();
  for (const certificate of [intermediate, leaf]) {
    const ocspResponse = createOcspResponse(certificate);
    ocspRouter.post(`/ocsp/${certificate.name}`, (_request, response) =>
      response.send(ocspResponse),
    );
  }

  return {
    rootCertificate: new X509Certificate(root.pem).raw,
    ocspRouter,
    signPayload: (payload) =>
      new SignJWT(payload).setProtectedHeader({ alg: "ES256", x5c }).sign(leaf.privateKey),
  };
}
