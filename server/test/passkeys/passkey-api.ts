import { appIdentityConfigSchema } from "../../src/app-identity.js";
import { createPasskeyHandlers } from "../../src/passkeys/handlers.js";
import { createRelyingParty } from "../../src/passkeys/relying-party.js";
import { createAuthHeaders, createTestApi, httpConfig, JWT_SECRET } from "../support/api.js";
import { context } from "../support/context.js";
import { createUser } from "../support/factories.js";
import { createSoftwareAuthenticator } from "./software-authenticator.js";

export const UPLOAD_FINGERPRINT = Array(32).fill("00").join(":");
export const PLAY_FINGERPRINT = Array(32).fill("FB").join(":");

export const appIdentity = appIdentityConfigSchema.parse({
  APPLE_TEAM_ID: "A1B2C3D4E5",
  ANDROID_CERTIFICATE_FINGERPRINTS: `${UPLOAD_FINGERPRINT},${PLAY_FINGERPRINT}`,
});

const relyingParty = createRelyingParty(httpConfig.publicUrl, appIdentity);
export const api = createTestApi(
  createPasskeyHandlers(context, { jwtSecret: JWT_SECRET, relyingParty }),
);

/** Creates a signed-in device whose authenticator is not registered yet. */
export async function createDevice({ user, credentialId } = {}) {
  const owner = user ?? (await createUser());
  const headers = await createAuthHeaders(owner);
  return { user: owner, headers, authenticator: createSoftwareAuthenticator(credentialId) };
}

export async function startRegistration({ headers }) {
  return (await api.post("/auth/passkey/register/start").set(headers).expect(200)).body;
}

export function verifyRegistration({ headers }, credential, name = "iPhone") {
  return api.post("/auth/passkey/register/verify").set(headers).send({ credential, name });
}

export async function registerPasskey(device, { name, ...behavior } = {}) {
  const options = await startRegistration(device);
  return verifyRegistration(
    device,
    device.authenticator.createAttestation(options, behavior),
    name,
  );
}

export async function createRegisteredDevice({ user, name } = {}) {
  const device = await createDevice({ user });
  const response = await registerPasskey(device, { name });
  return { ...device, passkey: response.body };
}

export async function startSignIn() {
  return (await api.post("/auth/passkey/sign-in/start").expect(200)).body;
}

export function verifySignIn(credential) {
  return api.post("/auth/passkey/sign-in/verify").send({ credential });
}

export async function signInWithPasskey({ authenticator }, behavior) {
  return verifySignIn(authenticator.createAssertion(await startSignIn(), behavior));
}
