import assert from "node:assert";
import { readdirSync, readFileSync } from "node:fs";
import { basename } from "node:path";
import Handlebars, { type TemplateDelegate } from "handlebars";
import { templateHelpers } from "./template-helpers.js";

function compileTemplates(directoryName: string): Record<string, TemplateDelegate> {
  const directoryUrl = new URL(`../../templates/${directoryName}/`, import.meta.url);
  const entries = readdirSync(directoryUrl).map((fileName): [string, TemplateDelegate] => {
    const source = readFileSync(new URL(fileName, directoryUrl), "utf8");
    return [basename(fileName, ".hbs"), Handlebars.compile(source)];
  });
  return Object.fromEntries(entries);
}

const partials = compileTemplates("partials");
const templatesByDirectory = { pages: compileTemplates("pages"), mail: compileTemplates("mail") };

/** Renders templates/`directoryName`/`name`.hbs, which escapes every value of `data`. */
export function renderTemplate(
  directoryName: keyof typeof templatesByDirectory,
  name: string,
  data: object,
): string {
  const template = templatesByDirectory[directoryName][name];
  assert(template, `template ${directoryName}/${name}.hbs does not exist`);
  return template(data, { partials, helpers: templateHelpers });
}
