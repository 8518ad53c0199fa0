import { SCENES } from './scenes';
import { openScene } from './scenes/scene';
import { test } from './support/test';

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, colorScheme: 'light' };

const VARIANTS = {
  light: { ...PHONE, hasAllScenes: true },
  dark: { ...PHONE, hasAllScenes: true, colorScheme: 'dark' },
  narrow: { ...PHONE, viewport: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } },
  wide: { ...PHONE, viewport: { width: 430, height: 932 } },
  tablet: { ...PHONE, viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  'long-titles': { ...PHONE, dataset: 'long-titles' },
  'large-text': { ...PHONE, fontScale: 2 },
};

for (const [variantName, { viewport, insets, colorScheme, dataset, fontScale, hasAllScenes }] of Object.entries(
  VARIANTS,
)) {
  test.describe(variantName, () => {
    test.use({ viewport, colorScheme });

    for (const [sceneName, scene] of SCENES.filter(([, { isMain }]) => isMain || hasAllScenes)) {
      test(sceneName, async ({ app, page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await openScene(app, { ...scene, fontScale }, dataset);
        await page.screenshot({ path: `screenshots/${variantName}/${sceneName}.png` });
      });
    }
  });
}
