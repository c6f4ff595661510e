import { expect } from "@playwright/test";
import { getText } from "../support/app-actions";

/** A screen in one state. A null `expectedText` means that the scene shows a skeleton. */
export function createScene(name, expectedText, open) {
  return { name, expectedText, open };
}

export async function showScene({ expectedText, open }, fixtures) {
  const { page } = fixtures;
  await open(fixtures);
  const content =
    expectedText === null ? page.getByRole("progressbar") : getText(page, expectedText);
  await expect(content.first()).toBeVisible();
}
