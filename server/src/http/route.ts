import type { Request } from "express";
import type { z } from "zod";
import { AppError } from "../errors.js";
import type { SerializedBody } from "./serialized-body.js";

/** The one declaration of an endpoint. It drives both validation and the OpenAPI document. */
export interface Route {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** In Express syntax, e.g. "/products/:id". */
  path: string;
  summary: string;
  requiresSession?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body of the 200 reply. A route without one replies 204. */
  response?: z.ZodType;
}

/** Routes by OpenAPI operation id. */
export type Routes = Record<string, Route>;

export interface Session {
  userId: string;
  sessionId: string;
}

type Parsed<Schema, Fallback> = Schema extends z.ZodType ? z.output<Schema> : Fallback;

interface RouteInput<R extends Route> {
  params: Parsed<R["params"], undefined>;
  query: Parsed<R["query"], undefined>;
  body: Parsed<R["body"], undefined>;
  session: R["requiresSession"] extends true ? Session : undefined;
  request: Request;
}

type ResponseBody<R extends Route> = Parsed<R["response"], void>;

export interface RouteHandler {
  route: Route;
  handleRequest(request: Request, session: Session | undefined): Promise<unknown>;
}

function parseRequestPart(
  route: Route,
  request: Request,
  part: "params" | "query" | "body",
): unknown {
  const result = route[part]?.safeParse(request[part]);
  if (!result?.error) return result?.data;

  const problems = result.error.issues.map(({ path, message }) => {
    return `${[part, ...path].join(".")}: ${message}`;
  });
  throw new AppError("invalid_request", problems.join("; "));
}

/** Binds `route` to `handler`, which receives validated input and returns the response body. */
export function handleRoute<R extends Route>(
  route: R,
  handler: (input: RouteInput<R>) => Promise<ResponseBody<R> | SerializedBody<ResponseBody<R>>>,
): RouteHandler {
  return {
    route,
    handleRequest(request, session) {
      const params = parseRequestPart(route, request, "params");
      const query = parseRequestPart(route, request, "query");
      const body = parseRequestPart(route, request, "body");
      // The route's own schemas parsed each part; TypeScript cannot resolve that for a generic R.
      return handler({ params, query, body, session, request } as RouteInput<R>);
    },
  };
}
