import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { allScenes } from "./scenes/all-scenes";
import { showScene } from "./scenes/scene";
import { test } from "./support/fixtures";

// axe would measure the contrast of text that is still fading in.
test.use({ contextOptions: { reducedMotion: "reduce" } });

for (const scene of allScenes) {
  test(`${scene.name} has no serious accessibility violation`, async ({ page, backend }) => {
    await showScene(scene, { page, backend });

    const { violations } = await new AxeBuilder({ page }).analyze();

    const seriousViolations = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
    expect(seriousViolations).toEqual([]);
  });
}
