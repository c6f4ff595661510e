import { readFileSync } from "node:fs";
import Handlebars, { type TemplateDelegate } from "handlebars";

export function compilePage(name: string): TemplateDelegate {
  const source = readFileSync(new URL(`templates/${name}.hbs`, import.meta.url), "utf8");
  return Handlebars.compile(source);
}
