import { expect, it } from "vitest";
import { loadConfig } from "../src/config.js";
import { databaseConfigSchema } from "../src/db/client.js";
import { httpConfigSchema } from "../src/http/config.js";

it("reports every invalid variable in one error", () => {
  const schemas = { database: databaseConfigSchema, http: httpConfigSchema };

  expect(() => loadConfig(schemas, { PORT: "eighty" })).toThrow(
    /DATABASE_URL: is required\n {2}PORT: .*\n {2}PUBLIC_URL: is required/,
  );
});

it("treats an empty variable as unset", () => {
  const environment = { PUBLIC_URL: "https://dewly.example", PORT: "" };

  expect(loadConfig({ http: httpConfigSchema }, environment).http.port).toBe(4000);
});
