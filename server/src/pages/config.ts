import { z } from "zod";

const storeUrlSchema = z.url({ protocol: /^https$/ });

/** What the web pages say about the operator, and where they send visitors without the app. */
export interface SiteConfig {
  operatorName?: string;
  contactEmail?: string;
  appStoreUrl?: string;
  playStoreUrl?: string;
}

export const siteConfigSchema = z
  .object({
    OPERATOR_NAME: z.string().optional(),
    CONTACT_EMAIL: z.email().optional(),
    APP_STORE_LISTING_URL: storeUrlSchema.optional(),
    PLAY_STORE_LISTING_URL: storeUrlSchema.optional(),
  })
  .transform((env): SiteConfig => ({
    operatorName: env.OPERATOR_NAME,
    contactEmail: env.CONTACT_EMAIL,
    appStoreUrl: env.APP_STORE_LISTING_URL,
    playStoreUrl: env.PLAY_STORE_LISTING_URL,
  }));
