import { pickBy } from "es-toolkit";
import { z } from "zod";
import { loadConfig } from "../src/config.js";
import { appConfigSchemas } from "../src/create-app.js";
import { databaseConfigSchema } from "../src/db/client.js";
import { logConfigSchema } from "../src/logger.js";
import { DEVELOPMENT_DATABASE_URL } from "./databases.js";
import { findLanAddress } from "./network.js";

const DEFAULT_ENVIRONMENT = {
  DATABASE_URL: DEVELOPMENT_DATABASE_URL,
  JWT_SECRET: "development-secret-that-protects-nothing",
  LOG_LEVEL: "warn",
  // startDevServer replaces this once it knows the API's port.
  PUBLIC_URL: "http://localhost",
};

const networkConfigSchema = z
  .object({
    DEV_HOST: z.hostname().default(findLanAddress),
    PREVIEW_URL: z.url({ protocol: /^https?$/ }).default("http://localhost:8081"),
  })
  .transform((env) => ({ publicHost: env.DEV_HOST, previewUrl: new URL(env.PREVIEW_URL).origin }));

const devConfigSchemas = {
  ...appConfigSchemas,
  database: databaseConfigSchema,
  log: logConfigSchema,
  network: networkConfigSchema,
};

export type DevConfig = z.output<z.ZodObject<typeof devConfigSchemas>>;

export function loadDevConfig(environment: NodeJS.ProcessEnv): DevConfig {
  return loadConfig(devConfigSchemas, { ...DEFAULT_ENVIRONMENT, ...pickBy(environment, Boolean) });
}
