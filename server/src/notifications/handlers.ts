import type { Context } from "../context.js";
import { handleRoute, type RouteHandler } from "../http/route.js";
import { registerDevice } from "./devices.js";
import { notificationRoutes } from "./routes.js";

export function createNotificationHandlers({ db, clock }: Context): RouteHandler[] {
  return [
    handleRoute(notificationRoutes.registerPushToken, ({ body, session }) => {
      return registerDevice(db, session, body, clock.now());
    }),
  ];
}
