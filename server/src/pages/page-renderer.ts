import type { SiteConfig } from "./config.js";
import { renderTemplate } from "./templates.js";

/** Returns the HTML of templates/pages/`name`.hbs. Every page can also read `site`. */
export type PageRenderer = (name: string, data?: object) => string;

export function createPageRenderer(publicUrl: string, config: SiteConfig): PageRenderer {
  const { hostname } = new URL(publicUrl);
  const site = {
    ...config,
    publicUrl,
    operatorName: config.operatorName ?? `the operator of ${hostname}`,
    contactEmail: config.contactEmail ?? `support@${hostname}`,
  };
  return (name, data) => renderTemplate("pages", name, { ...data, site });
}
