import { z } from "zod";
import { createFileSchema } from "../credentials.js";

const serviceAccountSchema = z
  .object({
    project_id: z.string(),
    client_email: z.string(),
    private_key: z.string(),
    token_uri: z.url(),
  })
  .transform((key) => ({
    projectId: key.project_id,
    email: key.client_email,
    privateKey: key.private_key,
    tokenUrl: key.token_uri,
  }));

export type ServiceAccount = z.output<typeof serviceAccountSchema>;

function parseServiceAccount(bytes: Buffer): ServiceAccount {
  return serviceAccountSchema.parse(JSON.parse(bytes.toString()));
}

export const serviceAccountFileSchema = createFileSchema(
  "a service account's JSON key",
  parseServiceAccount,
);
