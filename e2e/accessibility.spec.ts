import { AxeBuilder } from '@axe-core/playwright';
import { SCENES } from './scenes';
import { openScene } from './scenes/scene';
import { expect, test } from './support/test';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
}

for (const [sceneName, scene] of SCENES) {
  test(`${sceneName} has no serious axe violation in either colour scheme`, async ({ app, page }) => {
    await openScene(app, scene);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      // Polling lets a toast finish fading, during which its contrast is low.
      await expect.poll(() => listSeriousViolations(page), { message: colorScheme }).toEqual([]);
    }
  });
}
