import type { PreviewControls } from '@/dev/createPreviewControls';
import type { PreviewApp } from './PreviewApp';

declare const preview: PreviewControls;

export async function openPlanner(app: PreviewApp, options?: Parameters<PreviewApp['launch']>[0]) {
  await app.launch(options);
  await app.openTab('Planner');
}

/** Adds a block to the day that the planner shows. `start` and `end` are HH:mm. */
export async function addBlock(
  app: PreviewApp,
  title: string,
  start: string,
  end: string,
  itemTexts: string[] = [],
) {
  await app.press('Add block');
  await app.fillField('Title', title);
  await app.pickDateTime(/^Start, /, start);
  await app.pickDateTime(/^End, /, end);
  for (const [index, text] of itemTexts.entries()) {
    await (index === 0 ? app.press('A checklist', 'radio') : app.press('Add item'));
    await app.fillField(`Item ${index + 1}`, text);
  }
  await app.press('Save');
}

export async function applyTemplate(app: PreviewApp, name: string) {
  await app.press('Apply template');
  await app.press(name);
  await app.press('Apply');
}

/** Stores `text` as today's record and restarts, so that the app reads it. */
export async function storeToday(app: PreviewApp, text: string) {
  await app.page.evaluate(
    (text) => preview.services.keyValueStore.multiSet([['g1/blockDay/2027-01-11', text]]),
    text,
  );
  await app.restart();
  await app.openTab('Planner');
}

/** Presses the block's title, because the centre of its card may be its checklist or its attachment. */
export async function openBlock(app: PreviewApp, title: string) {
  await app.getText(title).last().click();
}
