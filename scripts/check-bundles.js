// Checks the production bundles that `expo export --source-maps` wrote to dist/.

const { readFileSync, statSync } = require("node:fs");

const MAX_BUNDLE_BYTES = 5_500_000;
/** A source outside production, e.g. "/dev/fake-billing.ts". */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|e2e|server)\//;

function readJson(path) {
  return JSON.parse(readFileSync(path, "utf8"));
}

function checkBundle(bundlePath) {
  const { sources } = readJson(`${bundlePath}.map`);
  if (!sources.includes("/index.ts")) throw new Error(`${bundlePath} lacks the production entry`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains ${developmentSources.join(", ")}`);
  }

  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`${bundlePath} must be at most ${MAX_BUNDLE_BYTES} bytes, got ${size}`);
  }
  console.log(`${bundlePath}: ${size} bytes, ${sources.length} modules, none from dev/`);
}

const { fileMetadata } = readJson("dist/metadata.json");
for (const platform of ["ios", "android"]) checkBundle(`dist/${fileMetadata[platform].bundle}`);
