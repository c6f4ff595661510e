import type { Context } from "../context.js";
import { handleRoute, type RouteHandler } from "../http/route.js";
import { listFeedVideos } from "./feed.js";
import { followCreator, listFollows, unfollowCreator } from "./follows.js";
import { followRoutes } from "./routes.js";

export function createFollowHandlers(context: Context): RouteHandler[] {
  return [
    handleRoute(followRoutes.listFollows, ({ session, query }) =>
      listFollows(context, session.userId, query.cursor),
    ),
    handleRoute(followRoutes.followCreator, ({ session, params }) =>
      followCreator(context, session.userId, params.creatorId),
    ),
    handleRoute(followRoutes.unfollowCreator, ({ session, params }) =>
      unfollowCreator(context, session.userId, params.creatorId),
    ),
    handleRoute(followRoutes.listFeedVideos, ({ session, query }) =>
      listFeedVideos(context, session.userId, query.cursor),
    ),
  ];
}
