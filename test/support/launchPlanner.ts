import type { Block } from '@/features/planner/block';
import type { TestServices } from './createTestServices';
import { launchApp, type TestApp } from './launchApp';
import { saveBlocks } from './plannerFixtures';

/** Launches the app with `blocks` stored, and opens the day planner. */
export async function launchPlanner(blocks: Block[] = [], services?: TestServices) {
  const app = await launchApp({ services, seed: (runtime) => saveBlocks(runtime, blocks) });
  await app.openTab('Planner');
  return app;
}

export async function applyTemplate(app: TestApp, name: string) {
  await app.press('Apply template');
  await app.press(name);
  await app.press('Apply');
}

/** Starts a 5-minute session on today's current or next block, and stays on the Focus screen. */
export async function startShortSession(app: TestApp) {
  await app.press('Start focus');
  await app.press('5 min', 'radio');
  await app.press('Start');
}

/** Returns the keys of `collectionName` whose values have been read from storage. */
export function getReadKeys(app: TestApp, collectionName: string) {
  const prefix = `g1/${collectionName}/`;
  return app.services.keyValueStore.readKeys
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
}
