import compression from "compression";
import express, {
  type Express,
  type Request,
  type RequestHandler,
  type Response,
  type Router,
} from "express";
import helmet from "helmet";
import { pinoHttp } from "pino-http";
import { AppError } from "../errors.js";
import type { Logger } from "../logger.js";
import type { HttpConfig } from "./config.js";
import { createErrorHandler } from "./error-handler.js";
import { limitRequestRate } from "./rate-limit.js";
import type { RouteHandler, Session } from "./route.js";
import { SerializedBody } from "./serialized-body.js";

const MAX_BODY_SIZE = "64kb";

/** Resolves an Authorization header to its session, or throws `unauthorized`. */
export type Authenticator = (authorizationHeader: string | undefined) => Promise<Session>;

interface HttpAppOptions {
  config: HttpConfig;
  logger: Logger;
  authenticate: Authenticator;
  handlers: RouteHandler[];
  /** Endpoints outside the JSON API: web pages, association files and store webhooks. */
  routers: Router[];
}

/** Logs method, path and status. Headers and query strings hold tokens and search terms. */
function logRequests(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ id: request.id, method: request.method, path: request.path }),
      res: (response: Response) => ({ status: response.statusCode }),
      // The error handler logs the real error; pino-http would add a synthetic one.
      err: () => undefined,
    },
  });
}

function setSecurityHeaders(publicUrl: string): RequestHandler {
  const directives = {
    // Share pages show retailers' and the video platform's images.
    imgSrc: ["*", "data:"],
    // A page served over HTTP would request its styles over HTTPS. Null omits the directive.
    upgradeInsecureRequests: publicUrl.startsWith("https:") ? [] : null,
  };
  return helmet({ contentSecurityPolicy: { directives } });
}

function toRequestHandler(handler: RouteHandler, authenticate: Authenticator): RequestHandler {
  const { requiresSession, response: responseSchema } = handler.route;
  return async (request, response) => {
    const session = requiresSession ? await authenticate(request.get("Authorization")) : undefined;
    const body = await handler.handleRequest(request, session);
    if (session) response.set("Cache-Control", "no-store");
    if (body instanceof SerializedBody) body.send(request, response);
    else if (responseSchema) response.json(body);
    else response.status(204).end();
  };
}

export function createHttpApp(options: HttpAppOptions): Express {
  const { config, logger, authenticate, handlers, routers } = options;
  const app = express();
  app.set("trust proxy", config.trustedProxyCount);
  app.use(logRequests(logger));
  app.use(setSecurityHeaders(config.publicUrl));
  app.use(limitRequestRate(config.rateLimitPerMinute));
  app.use(compression());
  app.use(express.json({ limit: MAX_BODY_SIZE }));

  for (const handler of handlers) {
    app[handler.route.method](handler.route.path, toRequestHandler(handler, authenticate));
  }
  for (const router of routers) app.use(router);

  app.use((request) => {
    throw new AppError("not_found", `no route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
