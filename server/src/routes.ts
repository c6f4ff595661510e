import { accountRoutes } from "./account/routes.js";
import { authRoutes } from "./auth/routes.js";
import { billingRoutes } from "./billing/routes.js";
import { catalogRoutes } from "./catalog/routes.js";
import { followRoutes } from "./follows/routes.js";
import { healthRoutes } from "./health/routes.js";
import type { Routes } from "./http/route.js";
import { notificationRoutes } from "./notifications/routes.js";
import { passkeyRoutes } from "./passkeys/routes.js";
import { reportRoutes } from "./reports/routes.js";
import { saveRoutes } from "./saves/routes.js";
import { searchRoutes } from "./search/routes.js";

export const apiRoutes: Routes = {
  ...healthRoutes,
  ...catalogRoutes,
  ...searchRoutes,
  ...reportRoutes,
  ...authRoutes,
  ...passkeyRoutes,
  ...accountRoutes,
  ...saveRoutes,
  ...followRoutes,
  ...billingRoutes,
  ...notificationRoutes,
};
