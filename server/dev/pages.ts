import { readFileSync } from "node:fs";
import Handlebars, { type TemplateDelegate } from "handlebars";

export function compilePage(name: string): TemplateDelegate {
  const source = readFileSync(new URL(`templates/${name}.hbs`, import.meta.url), "utf8");
  // Prettier deletes a doctype from a Handlebars file.
  return Handlebars.compile(`<!doctype html>\n${source}`);
}
