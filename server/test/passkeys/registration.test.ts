import { randomBytes } from "node:crypto";
import { describe, expect, it } from "vitest";
import { MS_PER_SECOND } from "../../src/time.js";
import { clock } from "../support/context.js";
import {
  api,
  createDevice,
  createRegisteredDevice,
  registerPasskey,
  signInWithPasskey,
  startRegistration,
  verifyRegistration,
} from "./passkey-api.js";

async function listPasskeys({ headers }, cursor) {
  return (await api.get("/me/passkeys").query({ cursor }).set(headers)).body;
}

describe("registration", () => {
  it("requests a discoverable credential with user verification", async () => {
    const options = await startRegistration(await createDevice());

    expect(options).toMatchObject({
      rp: { id: "dewly.example", name: "Dewly" },
      authenticatorSelection: { residentKey: "required", userVerification: "required" },
    });
  });

  it("excludes the account's existing credentials", async () => {
    const device = await createDevice({ credentialId: Buffer.from("abcd", "base64url") });
    await registerPasskey(device);

    const options = await startRegistration(device);

    expect(options.excludeCredentials).toEqual([{ type: "public-key", id: "abcd" }]);
  });

  it("replies with the new passkey", async () => {
    const response = await registerPasskey(await createDevice(), { name: "Pixel" });

    expect(response.body).toEqual({
      id: expect.any(String),
      name: "Pixel",
      createdAt: "2027-01-09T12:00:00.000Z",
      lastUsedAt: null,
    });
  });

  it.each([
    { origin: "https://other.example" },
    { relyingPartyId: "other.example" },
    { isUserVerified: false },
  ])("rejects a credential created with %o", async (behavior) => {
    const response = await registerPasskey(await createDevice(), behavior);

    expect(response.body.code).toBe("invalid_passkey");
  });

  it("rejects an attestation format whose verification needs the network", async () => {
    const response = await registerPasskey(await createDevice(), { attestationFormat: "apple" });

    expect(response.body.message).toBe('credential: attestation format "apple" is not supported');
  });

  it("rejects a credential id over 1023 bytes", async () => {
    const response = await registerPasskey(await createDevice({ credentialId: randomBytes(1024) }));

    expect(response.body.code).toBe("invalid_passkey");
  });

  it("rejects a challenge that was issued to another user", async () => {
    const device = await createDevice();
    const options = await startRegistration(await createDevice());

    const response = await verifyRegistration(
      device,
      device.authenticator.createAttestation(options),
    );

    expect(response.body.code).toBe("invalid_passkey");
  });

  it("rejects a credential id that belongs to another user", async () => {
    const { credentialId } = (await createRegisteredDevice()).authenticator;

    const response = await registerPasskey(await createDevice({ credentialId }));

    expect(response.body.code).toBe("invalid_passkey");
  });
});

describe("GET /me/passkeys", () => {
  it("lists only the user's own passkeys", async () => {
    await createRegisteredDevice();
    const device = await createRegisteredDevice();

    expect(await listPasskeys(device)).toEqual({ items: [device.passkey], nextCursor: null });
  });

  it("puts the oldest of 21 passkeys on the second page", async () => {
    const device = await createRegisteredDevice();
    clock.advance(MS_PER_SECOND);
    await Promise.all(
      Array.from({ length: 20 }, () => createRegisteredDevice({ user: device.user })),
    );

    const { nextCursor } = await listPasskeys(device);

    expect((await listPasskeys(device, nextCursor)).items).toEqual([device.passkey]);
  });
});

describe("DELETE /me/passkeys/:id", () => {
  it("stops the passkey from signing in", async () => {
    const device = await createRegisteredDevice();

    await api.delete(`/me/passkeys/${device.passkey.id}`).set(device.headers).expect(204);

    expect((await signInWithPasskey(device)).body.code).toBe("invalid_passkey");
  });

  it("keeps a passkey of another user", async () => {
    const device = await createRegisteredDevice();
    const otherDevice = await createDevice();

    await api.delete(`/me/passkeys/${device.passkey.id}`).set(otherDevice.headers);

    expect((await signInWithPasskey(device)).status).toBe(200);
  });
});
