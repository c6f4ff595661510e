import { allScenes } from "./scenes/all-scenes";
import { showScene } from "./scenes/scene";
import { test } from "./support/fixtures";

const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];
/** Long enough for images to load and fade in. */
const ANIMATION_DURATION_MS = 600;

for (const { viewport, insets } of PHONES) {
  test.describe(`${viewport.width} points wide`, () => {
    test.use({ viewport });

    for (const scene of allScenes) {
      test(scene.name, async ({ page, backend }) => {
        const devTools = await page.context().newCDPSession(page);
        await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
        await showScene(scene, { page, backend });

        for (const colorScheme of ["light", "dark"]) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(ANIMATION_DURATION_MS);
          await page.screenshot({
            path: `screenshots/${viewport.width}-${colorScheme}/${scene.name}.png`,
          });
        }
      });
    }
  });
}
