import { Router } from "express";
import type { AppIdentity } from "../app-identity.js";

function buildAppleAssociation({ applicationId, appleTeamId }: AppIdentity): object {
  const appIds = appleTeamId ? [`${appleTeamId}.${applicationId}`] : [];
  return {
    webcredentials: { apps: appIds },
    applinks: { details: [{ appIDs: appIds, components: [{ "/": "/share/*" }] }] },
  };
}

function buildAssetLinks({ applicationId, androidCertificateFingerprints }: AppIdentity): object[] {
  if (androidCertificateFingerprints.length === 0) return [];
  return [
    {
      relation: [
        "delegate_permission/common.get_login_creds",
        "delegate_permission/common.handle_all_urls",
      ],
      target: {
        namespace: "android_app",
        package_name: applicationId,
        sha256_cert_fingerprints: androidCertificateFingerprints,
      },
    },
  ];
}

/** Serves the files that let the app use this domain's passkeys and open its share links. */
export function createAssociationRouter(appIdentity: AppIdentity): Router {
  const router = Router();
  router.get("/apple-app-site-association", (_request, response) => {
    response.json(buildAppleAssociation(appIdentity));
  });
  router.get("/assetlinks.json", (_request, response) => {
    response.json(buildAssetLinks(appIdentity));
  });
  return router;
}
