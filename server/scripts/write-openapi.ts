import { writeFile } from "node:fs/promises";
import { createOpenApiDocument } from "../src/http/openapi.js";
import { apiRoutes } from "../src/routes.js";

const document = createOpenApiDocument(apiRoutes);
await writeFile("openapi.json", `${JSON.stringify(document, null, 2)}\n`);
