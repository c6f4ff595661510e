import express from "express";
import { jwtVerify } from "jose";
import { generateAppleKeyPair, toPem, writeCredentialFile } from "../google/credential-files.js";
import { clock } from "../support/context.js";
import { startLocalServer } from "../support/local-server.js";
import { createCertificateAuthority } from "./apple-certificates.js";

const BUNDLE_ID = "app.dewly.mobile";
const APPLE_ID = 6_400_000_001;
const TRANSACTION_ID = "2000000123456789";

async function verifyBearerToken(request, publicKey) {
  const token = request.get("Authorization").replace("Bearer ", "");
  const options = { issuer: "issuer-1", audience: "appstoreconnect-v1", currentDate: clock.now() };
  const { payload, protectedHeader } = await jwtVerify(token, publicKey, options);
  return payload.bid === BUNDLE_ID && protectedHeader.kid === "KEY1234567";
}

/**
 * Serves both hosts of the App Store Server API, with one subscription in `environment`.
 * A test edits `subscription`, or sets `faults.Production`, `.Sandbox` or `.ocsp` to a handler.
 */
export async function startAppStoreStandIn(environment = "Production") {
  const app = express();
  const origin = await startLocalServer(app);
  const { rootCertificate, ocspRouter, signPayload } = createCertificateAuthority(origin);
  const { privateKey, publicKey } = generateAppleKeyPair();
  const faults = {};
  const subscription = {
    status: 1,
    transaction: {
      environment,
      bundleId: BUNDLE_ID,
      originalTransactionId: TRANSACTION_ID,
      productId: "dewly_pro_monthly",
      expiresDate: Date.parse("2027-02-09T12:00:00Z"),
    },
    renewal: { environment },
  };

  async function createStatusBody() {
    const lastTransaction = {
      status: subscription.status,
      originalTransactionId: TRANSACTION_ID,
      signedTransactionInfo: await signPayload(subscription.transaction),
      signedRenewalInfo: await signPayload(subscription.renewal),
    };
    return { environment, bundleId: BUNDLE_ID, data: [{ lastTransactions: [lastTransaction] }] };
  }

  async function createNotification(notificationType) {
    const data = { environment, bundleId: BUNDLE_ID };
    if (environment === "Production") data.appAppleId = APPLE_ID;
    if (notificationType !== "TEST") {
      data.signedTransactionInfo = await signPayload(subscription.transaction);
    }
    return { signedPayload: await signPayload({ notificationType, data }) };
  }

  app.use("/:host", (request, response, next) => {
    const replyWithFault = faults[request.params.host];
    if (replyWithFault) replyWithFault(response);
    else next();
  });
  app.use(ocspRouter);
  app.get("/:host/inApps/v1/subscriptions/:id", async (request, response) => {
    const isKnown = request.params.host === environment && request.params.id === TRANSACTION_ID;
    if (!(await verifyBearerToken(request, publicKey))) response.sendStatus(401);
    else if (isKnown) response.json(await createStatusBody());
    else response.status(404).json({ errorCode: 4_040_010 });
  });

  return {
    subscription,
    faults,
    createNotification,
    createReceipt: (values) => signPayload({ ...subscription.transaction, ...values }),
    variables: {
      APP_STORE_KEY_FILE: writeCredentialFile(toPem(privateKey)),
      APP_STORE_KEY_ID: "KEY1234567",
      APP_STORE_ISSUER_ID: "issuer-1",
      APP_STORE_APPLE_ID: String(APPLE_ID),
      APP_STORE_ROOT_CERTIFICATE_FILE: writeCredentialFile(rootCertificate),
      APP_STORE_API_URL: `${origin}/Production`,
      APP_STORE_SANDBOX_API_URL: `${origin}/Sandbox`,
    },
  };
}
