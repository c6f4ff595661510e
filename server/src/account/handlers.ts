import type { Context } from "../context.js";
import { handleRoute, type RouteHandler } from "../http/route.js";
import { accountRoutes } from "./routes.js";
import { deleteAccount, getUser, updateNotificationSettings } from "./users.js";

export function createAccountHandlers({ db, clock }: Context): RouteHandler[] {
  return [
    handleRoute(accountRoutes.getUser, ({ session }) => getUser(db, session.userId, clock.now())),
    handleRoute(accountRoutes.updateUser, async ({ session, body }) => {
      await updateNotificationSettings(db, session.userId, body);
      return getUser(db, session.userId, clock.now());
    }),
    handleRoute(accountRoutes.deleteUser, async ({ session }) => {
      const { email } = await getUser(db, session.userId, clock.now());
      await deleteAccount(db, email);
    }),
  ];
}
