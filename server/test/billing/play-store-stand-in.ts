import express, { Router } from "express";
import { exportJWK, generateKeyPair, SignJWT } from "jose";
import { addMilliseconds, MS_PER_HOUR, MS_PER_SECOND } from "../../src/time.js";
import { SERVICE_ACCOUNT_EMAIL, startGoogleStandIn } from "../google/google-stand-in.js";
import { clock } from "../support/context.js";
import { startLocalServer } from "../support/local-server.js";

const PURCHASES_PATH = "/androidpublisher/v3/applications/app.dewly.mobile/purchases";

const googleKeyPair = await generateKeyPair("RS256");
const googleKeySet = { keys: [await exportJWK(googleKeyPair.publicKey)] };

export function createPurchase({
  state = "ACTIVE",
  expiryTime = "2027-02-09T12:00:00Z",
  ...values
} = {}) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING",
    lineItems: [{ productId: "dewly_pro_monthly", expiryTime }],
    ...values,
  };
}

/** Signs the OIDC token that Pub/Sub sends with a push. */
export function signPubSubToken(claims = {}, privateKey = googleKeyPair.privateKey) {
  const payload = {
    iss: "https://accounts.google.com",
    aud: "app.dewly.mobile",
    exp: addMilliseconds(clock.now(), MS_PER_HOUR).getTime() / MS_PER_SECOND,
    email: SERVICE_ACCOUNT_EMAIL,
    email_verified: true,
    ...claims,
  };
  return new SignJWT(payload).setProtectedHeader({ alg: "RS256" }).sign(privateKey);
}

/**
 * Serves the Play Developer API with `purchases`, an object keyed by purchase token.
 * A test edits `purchases`, or sets `faults.GET` or `faults.POST` to a handler.
 */
export async function startPlayStoreStandIn(purchases) {
  const faults = {};
  const api = Router();
  api.use((request, response, next) => {
    const replyWithFault = faults[request.method];
    if (replyWithFault) replyWithFault(response);
    else next();
  });
  api.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (request, response) => {
    const purchase = purchases[request.params.token];
    if (purchase) response.json(purchase);
    else response.status(400).json({ error: { code: 400, message: "Invalid Value" } });
  });
  const acknowledgePath = `${PURCHASES_PATH}/subscriptions/dewly_pro_monthly/tokens/:token\\:acknowledge`;
  api.post(acknowledgePath, (request, response) => {
    purchases[request.params.token].acknowledgementState = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED";
    response.status(204).end();
  });

  const google = await startGoogleStandIn("https://www.googleapis.com/auth/androidpublisher", api);
  const keySetApp = express().use((_request, response) => response.json(googleKeySet));
  const variables = {
    PLAY_SERVICE_ACCOUNT_FILE: google.serviceAccountFile,
    PLAY_API_URL: google.origin,
    GOOGLE_JWKS_URL: await startLocalServer(keySetApp),
  };
  return { purchases, faults, variables };
}
