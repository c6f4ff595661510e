import { z } from "zod";

export const mailConfigSchema = z
  .object({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes("@", "must hold an address, e.g. Dewly <hello@dewly.example>"),
  })
  .transform((env) => ({ smtpUrl: env.SMTP_URL, from: env.MAIL_FROM }));

export type MailConfig = z.output<typeof mailConfigSchema>;
