import type { AppDriver, LaunchOptions } from '../support/appDriver';

/** One screen, sheet or state. `dataset` defaults to the sample data. A main scene is also captured at other sizes. */
export type Scene = LaunchOptions & { route: string; isMain?: boolean; prepare?(app: AppDriver): Promise<unknown> };

export const EMPTY = { dataset: '' };

const ANIMATION_TIMEOUT_MS = 800;

export async function openScene(
  app: AppDriver,
  { route, prepare, ...launchOptions }: Scene,
  defaultDataset = 'sample',
) {
  await app.launch(route, { dataset: defaultDataset, ...launchOptions });
  await prepare?.(app);
  await app.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}

/** Returns a `prepare` function that taps the named buttons in order. */
export function tapButtons(...names: (string | RegExp)[]) {
  return async (app: AppDriver) => {
    for (const name of names) {
      await app.scrollTo(app.getButton(name));
      await app.tap(app.getButton(name).last());
    }
  };
}
