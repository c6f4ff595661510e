import { describe, expect, it, vi } from "vitest";
import { requireLocalClient } from "../../dev/console/local-access.js";
import { demoVideoDrafts } from "../../dev/demo-data.js";
import { createSoftwareAuthenticator } from "../passkeys/software-authenticator.js";
import { api, getProduct, server, signIn, standIn } from "./demo-server.js";

function setPrice(productId, price) {
  return standIn.post("/console/prices").send({ productId, price });
}

async function getCreatorId() {
  const { body } = await api.get("/creators");
  return body.items[0].id;
}

async function publishVideo() {
  const response = await standIn
    .post("/console/videos")
    .send({ creatorId: await getCreatorId() })
    .expect(200);
  return response.body;
}

async function signInAsSubscriber() {
  const account = await signIn();
  await account.postReceipt().expect(200);
  return account;
}

function expireSubscription({ email }) {
  return standIn.post("/console/subscriptions/expire").send({ email });
}

describe("POST /console/prices", () => {
  it("sends one push for a drop from 20.00 to 18.00 and then to 17.90", async () => {
    const { id } = await getProduct("Jelly Lip Oil");
    const { client, takePushes } = await signIn();
    await client.put(`/me/saved/${id}`).expect(200);

    await setPrice(id, "18.00").expect(200);
    expect(await takePushes()).toMatchObject([{ data: { type: "price_drop", refId: id } }]);

    await setPrice(id, "17.90").expect(200);
    expect(await takePushes()).toEqual([]);
  });

  it("raises a price above every retailer's", async () => {
    const { id } = await getProduct("Velvet Lipstick");

    await setPrice(id, 99).expect(200);

    expect(await getProduct("Velvet Lipstick")).toMatchObject({ lowestPrice: "99.00" });
  });

  it("sends a test login no push for the drops in the demo data", async () => {
    const { takePushes } = await signIn("free@dewly.test");
    const { id } = await getProduct("Butter Lip Balm");

    await setPrice(id, "15.00").expect(200);

    expect(await takePushes()).toEqual([]);
  });

  it.each(["0", "-5", "1.234", "free"])("rejects the price %s", async (price) => {
    const { id } = await getProduct("Butter Lip Balm");

    const response = await setPrice(id, price);

    expect(response.body.message).toContain("must be a positive amount");
  });

  it("rejects a product that is sold out", async () => {
    const { id } = await getProduct("Cedar Smoke Eau de Parfum");

    const response = await setPrice(id, "199.00");

    expect(response.body.message).toBe(
      "no demo feed has Varrune Cedar Smoke Eau de Parfum in stock",
    );
  });
});

describe("POST /console/videos", () => {
  it("sends a follower one push", async () => {
    const { client, takePushes } = await signInAsSubscriber();
    await client.put(`/me/follows/${await getCreatorId()}`).expect(204);

    const { videoId } = await publishVideo();

    expect(await takePushes()).toMatchObject([{ data: { type: "creator_post", refId: videoId } }]);
  });

  it.each([...demoVideoDrafts.keys()])(
    "publishes a playable video with three mentions (%i)",
    async () => {
      const { videoId, title } = await publishVideo();

      const { body } = await api.get(`/videos/${videoId}`);

      expect(body).toMatchObject({ title, playback: { type: "stream" } });
      expect(body.mentions).toHaveLength(3);
    },
  );
});

describe("POST /console/subscriptions/expire", () => {
  it("ends Pro", async () => {
    const { user, client } = await signInAsSubscriber();

    await expireSubscription(user).expect(200);

    expect((await client.get("/me")).body.tier).toBe("free");
  });

  it("is not undone by a restore", async () => {
    const { user, postReceipt } = await signInAsSubscriber();
    await expireSubscription(user).expect(200);

    const response = await postReceipt();

    expect(response.body.code).toBe("subscription_inactive");
  });

  it("names an account that has no subscription", async () => {
    const response = await expireSubscription({ email: "free@dewly.test" });

    expect(response.body.message).toBe("free@dewly.test has no active subscription");
  });
});

describe("access", () => {
  it("serves the console to its own origin", async () => {
    const response = await standIn.get("/console").set("Origin", server.standInUrls.loopbackUrl);

    expect(response.text).toContain("lapsed@dewly.test");
  });

  it.each([
    ["Origin", "https://other.example"],
    ["Origin", "http://localhost:8081"],
    ["Host", "other.example"],
  ])("refuses the console with the header %s: %s", async (name, value) => {
    const response = await standIn.get("/console/mailbox").set(name, value);

    expect(response.status).toBe(403);
  });

  it("refuses the console to a client that is not on loopback", () => {
    const request = {
      socket: { remoteAddress: "192.0.2.7" },
      hostname: "localhost",
      get: () => undefined,
    };
    const response = {
      status: vi.fn().mockReturnThis(),
      type: vi.fn().mockReturnThis(),
      send: vi.fn(),
    };

    requireLocalClient(request, response, vi.fn());

    expect(response.status).toHaveBeenCalledWith(403);
  });
});

describe("browser preview", () => {
  it("can register a passkey", async () => {
    const { client } = await signIn();
    const { body: options } = await client.post("/auth/passkey/register/start");
    const behavior = { relyingPartyId: "localhost", origin: "http://localhost:8081" };
    const credential = createSoftwareAuthenticator().createAttestation(options, behavior);

    const response = await client
      .post("/auth/passkey/register/verify")
      .send({ credential, name: "Browser" });

    expect(response.status).toBe(200);
  });

  it("can read the API", async () => {
    const response = await api.get("/health");

    expect(response.headers["access-control-allow-origin"]).toBe("*");
  });

  it("can read its pushes", async () => {
    const response = await standIn.get("/push/device-1");

    expect(response.headers["access-control-allow-origin"]).toBe("*");
  });
});
