import { createHash, generateKeyPairSync, randomBytes, sign } from "node:crypto";
import { cose, isoCBOR } from "@simplewebauthn/server/helpers";

const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const ATTESTED_DATA_FLAG = 0x40;

const DEFAULT_BEHAVIOR = {
  origin: "https://dewly.example",
  relyingPartyId: "dewly.example",
  isUserVerified: true,
  signatureCount: 0,
  attestationFormat: "none",
};

function computeDigest(data) {
  return createHash("sha256").update(data).digest();
}

function encodeInteger(value, byteCount) {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

function encodePublicKey(publicKey) {
  const { x, y } = publicKey.export({ format: "jwk" });
  return isoCBOR.encode(
    new Map([
      [cose.COSEKEYS.kty, cose.COSEKTY.EC2],
      [cose.COSEKEYS.alg, cose.COSEALG.ES256],
      [cose.COSEKEYS.crv, cose.COSECRV.P256],
      [cose.COSEKEYS.x, Buffer.from(x, "base64url")],
      [cose.COSEKEYS.y, Buffer.from(y, "base64url")],
    ]),
  );
}

function buildAuthenticatorData(
  { relyingPartyId, isUserVerified, signatureCount },
  attestedData = [],
) {
  let flags = USER_PRESENT_FLAG;
  if (isUserVerified) flags |= USER_VERIFIED_FLAG;
  if (attestedData.length > 0) flags |= ATTESTED_DATA_FLAG;
  return Buffer.concat([
    computeDigest(relyingPartyId),
    encodeInteger(flags, 1),
    encodeInteger(signatureCount, 4),
    ...attestedData,
  ]);
}

function buildClientData(type, { challenge }, { origin }) {
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

function buildCredential(credentialId, binaryFields) {
  const id = credentialId.toString("base64url");
  const fields = Object.entries(binaryFields).map(([name, bytes]) => {
    return [name, Buffer.from(bytes).toString("base64url")];
  });
  return { id, rawId: id, type: "public-key", response: Object.fromEntries(fields) };
}

/** Creates a WebAuthn authenticator that holds one ES256 credential. */
export function createSoftwareAuthenticator(credentialId = randomBytes(16)) {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  return {
    credentialId,

    createAttestation(options, overrides) {
      const behavior = { ...DEFAULT_BEHAVIOR, ...overrides };
      const aaguid = Buffer.alloc(16);
      const idLength = encodeInteger(credentialId.length, 2);
      const attestedData = [aaguid, idLength, credentialId, encodePublicKey(publicKey)];
      const attestation = new Map([
        ["fmt", behavior.attestationFormat],
        ["attStmt", new Map()],
        ["authData", buildAuthenticatorData(behavior, attestedData)],
      ]);
      return buildCredential(credentialId, {
        clientDataJSON: buildClientData("webauthn.create", options, behavior),
        attestationObject: isoCBOR.encode(attestation),
      });
    },

    createAssertion(options, overrides) {
      const behavior = { ...DEFAULT_BEHAVIOR, ...overrides };
      const clientDataJSON = buildClientData("webauthn.get", options, behavior);
      const authenticatorData = buildAuthenticatorData(behavior);
      const signedData = Buffer.concat([authenticatorData, computeDigest(clientDataJSON)]);
      const signature = sign("sha256", signedData, privateKey);
      return buildCredential(credentialId, { clientDataJSON, authenticatorData, signature });
    },
  };
}
