import { describe, expect, it } from "vitest";
import { BAD_URL_VALUES, listBadVariants } from "./bad-values.js";
import {
  encodeBase64Url,
  SAMPLE_BODIES,
  SAMPLE_CLIENT_DATA,
  SAMPLE_SORT_KEYS,
} from "./sample-input.js";
import { createRequest, routes, sendRequest } from "./whole-app.js";

const FORM_HEADERS = { "Content-Type": "application/x-www-form-urlencoded" };

/** Sends `route` each of `variants`, and describes those that get a 5xx reply. */
async function listServerErrors(route, variants) {
  const request = await createRequest(route);
  const serverErrors = [];
  for (const variant of variants) {
    const { status } = await sendRequest({ ...request, ...variant });
    if (status >= 500) serverErrors.push(`${status}: ${JSON.stringify(variant).slice(0, 300)}`);
  }
  return serverErrors;
}

async function sendVariant(route, variant) {
  return sendRequest({ ...(await createRequest(route)), ...variant });
}

describe.each(routes)("$name", (route) => {
  it("rejects malformed JSON", async () => {
    const response = await sendVariant(route, { body: '{"email":' });

    expect(response).toMatchObject({ status: 400, body: { code: "invalid_request" } });
  });

  it("rejects a body above 64 kB", async () => {
    const response = await sendVariant(route, { body: JSON.stringify(["a".repeat(65_536)]) });

    expect(response).toMatchObject({ status: 413, body: { code: "payload_too_large" } });
  });

  it("has no server error for bad headers", async () => {
    const variants = [
      { "Content-Type": "application/json; charset=unknown" },
      { "Content-Type": "text/plain" },
      { "Content-Encoding": "gzip" },
      { "Content-Encoding": "unknown" },
      { "Accept-Encoding": "*;q=0" },
      { "X-Forwarded-For": "not an address" },
      { Authorization: "Bearer .." },
    ].map((headers) => ({ headers, body: "{}" }));

    expect(await listServerErrors(route, variants)).toEqual([]);
  });
});

describe.each(routes.filter((route) => route.params))("path of $name", (route) => {
  it.each(Object.keys(route.params.shape))("has no server error for a bad %s", async (name) => {
    const variants = BAD_URL_VALUES.map((value) => ({ params: { [name]: value } }));

    expect(await listServerErrors(route, variants)).toEqual([]);
  });
});

describe.each(routes.filter((route) => route.query))("query of $name", (route) => {
  it.each(Object.keys(route.query.shape))("has no server error for a bad %s", async (name) => {
    const values = [...BAD_URL_VALUES, `first&${name}=second`];
    const variants = values.map((value) => ({ query: `${name}=${value}` }));

    expect(await listServerErrors(route, variants)).toEqual([]);
  });
});

describe.each(routes.filter((route) => route.query?.shape.cursor))("cursor of $name", (route) => {
  const sortKey = SAMPLE_SORT_KEYS[route.name];
  const toVariant = (json) => ({ query: `cursor=${encodeBase64Url(json)}` });

  it("accepts the sample sort key", async () => {
    const response = await sendVariant(route, toVariant(JSON.stringify(sortKey)));

    expect(response.status).toBe(200);
  });

  it("has no server error for a bad sort key", async () => {
    expect(await listServerErrors(route, listBadVariants(sortKey).map(toVariant))).toEqual([]);
  });
});

describe.each(routes.filter((route) => route.body))("body of $name", (route) => {
  const sampleBody = SAMPLE_BODIES[route.name];

  it("accepts the sample body", () => {
    expect(route.body.safeParse(sampleBody).error).toBeUndefined();
  });

  it("has no server error for a bad field", async () => {
    const variants = listBadVariants(sampleBody).map((body) => ({ body }));

    expect(await listServerErrors(route, variants)).toEqual([]);
  });
});

describe.each(routes.filter((route) => route.body?.shape.credential))(
  "credential of $name",
  (route) => {
    it("has no server error for bad client data", async () => {
      const variants = listBadVariants(SAMPLE_CLIENT_DATA).map((json) => {
        const body = structuredClone(SAMPLE_BODIES[route.name]);
        body.credential.response.clientDataJSON = encodeBase64Url(json);
        return { body: JSON.stringify(body) };
      });

      expect(await listServerErrors(route, variants)).toEqual([]);
    });
  },
);

describe("web pages", () => {
  it.each([
    "/share/products/:id",
    "/share/creators/:id",
    "/share/videos/:id",
    "/assets/:id",
    "/.well-known/:id",
  ])("%s has no server error for a bad id", async (path) => {
    const variants = BAD_URL_VALUES.map((id) => ({ params: { id } }));

    expect(await listServerErrors({ method: "get", path }, variants)).toEqual([]);
  });

  it.each(["/delete-account", "/delete-account/confirm"])(
    "%s has no server error for a bad form",
    async (path) => {
      const forms = BAD_URL_VALUES.flatMap((value) => {
        return [`email=${value}&code=123456`, `email=ada%40example.com&code=${value}`];
      });
      const variants = [
        ...forms.map((body) => ({ body, headers: FORM_HEADERS })),
        ...listBadVariants(SAMPLE_BODIES.verifyEmailCode).map((body) => ({ body })),
      ];

      expect(await listServerErrors({ method: "post", path }, variants)).toEqual([]);
    },
  );
});
