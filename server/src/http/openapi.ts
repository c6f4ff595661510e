import { z } from "zod";
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from "zod-openapi";
import { ERROR_CODES } from "../errors.js";
import type { Route, Routes } from "./route.js";

/** An Express path parameter, e.g. ":id" in "/products/:id". */
const PATH_PARAMETER_PATTERN = /:(\w+)/g;

const errorSchema = z
  .object({ code: z.enum(ERROR_CODES), message: z.string() })
  .meta({ id: "ErrorResponse" });

function toJsonContent(schema: z.ZodType): ZodOpenApiContentObject {
  return { "application/json": { schema } };
}

function toOperation(operationId: string, route: Route): ZodOpenApiOperationObject {
  const successResponse = route.response
    ? { 200: { description: "Success", content: toJsonContent(route.response) } }
    : { 204: { description: "Success" } };
  return {
    operationId,
    summary: route.summary,
    security: route.requiresSession ? [{ accessToken: [] }] : [],
    // zod-openapi throws on a key whose value is undefined.
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
    },
    ...(route.body && { requestBody: { required: true, content: toJsonContent(route.body) } }),
    responses: {
      ...successResponse,
      default: { description: "Error", content: toJsonContent(errorSchema) },
    },
  };
}

export function createOpenApiDocument(routes: Routes): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const [operationId, route] of Object.entries(routes)) {
    const path = route.path.replace(PATH_PARAMETER_PATTERN, "{$1}");
    paths[path] = { ...paths[path], [route.method]: toOperation(operationId, route) };
  }
  return createDocument({
    openapi: "3.1.0",
    info: { title: "Dewly API", version: "1.0.0" },
    components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
    paths,
  });
}
