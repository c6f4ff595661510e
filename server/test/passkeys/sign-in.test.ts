import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { consumeChallenge } from "../../src/passkeys/challenges.js";
import { MS_PER_MINUTE } from "../../src/time.js";
import { clock, context } from "../support/context.js";
import { getSortedStatuses, sendConcurrentRequests } from "../support/requests.js";
import {
  api,
  createDevice,
  createRegisteredDevice,
  signInWithPasskey,
  startRegistration,
  startSignIn,
  verifySignIn,
} from "./passkey-api.js";

describe("sign-in", () => {
  it("identifies the passkey's owner", async () => {
    const device = await createRegisteredDevice();

    const response = await signInWithPasskey(device);

    expect(response.body).toMatchObject({ isNewUser: false, user: { id: device.user.id } });
  });

  it("records when the passkey was used", async () => {
    const device = await createRegisteredDevice();
    clock.advance(MS_PER_MINUTE);

    const { body } = await signInWithPasskey(device);

    const response = await api.get("/me/passkeys").auth(body.accessToken, { type: "bearer" });
    expect(response.body.items[0].lastUsedAt).toBe("2027-01-09T12:01:00.000Z");
  });

  it("rejects a signature made with another key", async () => {
    const { credentialId } = (await createRegisteredDevice()).authenticator;

    const response = await signInWithPasskey(await createDevice({ credentialId }));

    expect([response.status, response.body.code]).toEqual([400, "invalid_passkey"]);
  });

  it("requires user verification", async () => {
    const device = await createRegisteredDevice();

    const response = await signInWithPasskey(device, { isUserVerified: false });

    expect(response.body.code).toBe("invalid_passkey");
  });

  it.each([
    [0, 0, 200],
    [7, 4_294_967_295, 200],
    [7, 7, 400],
    [7, 0, 400],
  ])(
    "replies to signature counts %i, then %i, with status %i",
    async (firstCount, secondCount, expectedStatus) => {
      const device = await createRegisteredDevice();
      await signInWithPasskey(device, { signatureCount: firstCount });

      const response = await signInWithPasskey(device, { signatureCount: secondCount });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it("limits a client to 60 requests in 10 minutes", async () => {
    await sendConcurrentRequests(60, startSignIn);

    expect((await api.post("/auth/passkey/sign-in/start")).status).toBe(429);
  });
});

describe("Android origins", () => {
  it.each([
    ["the upload", "AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA", 200],
    ["the Play signing", "-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s", 200],
    ["a third", "ERERERERERERERERERERERERERERERERERERERERERE", 400],
  ])("replies to %s certificate (%s) with status %i", async (_name, keyHash, expectedStatus) => {
    const device = await createRegisteredDevice();

    const response = await signInWithPasskey(device, { origin: `android:apk-key-hash:${keyHash}` });

    expect(response.status).toBe(expectedStatus);
  });
});

describe("challenges", () => {
  it("accepts an assertion once among concurrent requests", async () => {
    const { authenticator } = await createRegisteredDevice();
    const assertion = authenticator.createAssertion(await startSignIn());

    const responses = await sendConcurrentRequests(3, () => verifySignIn(assertion));

    expect(getSortedStatuses(responses)).toEqual([200, 400, 400]);
  });

  it("rejects a challenge after 5 minutes", async () => {
    const { authenticator } = await createRegisteredDevice();
    const assertion = authenticator.createAssertion(await startSignIn());
    clock.advance(5 * MS_PER_MINUTE);

    expect((await verifySignIn(assertion)).body.code).toBe("invalid_passkey");
  });

  it("rejects a registration challenge", async () => {
    const device = await createRegisteredDevice();
    const assertion = device.authenticator.createAssertion(await startRegistration(device));

    expect((await verifySignIn(assertion)).body.code).toBe("invalid_passkey");
  });

  it("reports any client data without an issued challenge as invalid_passkey", async () => {
    const textArbitrary = fc.string({ unit: "binary-ascii" });
    const clientDataArbitrary = fc.oneof(
      textArbitrary,
      fc.json(),
      textArbitrary.map((challenge) => JSON.stringify({ challenge })),
    );

    await fc.assert(
      fc.asyncProperty(clientDataArbitrary, async (clientData) => {
        const result = consumeChallenge(
          context,
          Buffer.from(clientData).toString("base64url"),
          null,
        );
        await expect(result).rejects.toMatchObject({ code: "invalid_passkey" });
      }),
    );
  });
});
