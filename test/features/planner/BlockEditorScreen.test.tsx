import { screen } from '@testing-library/react-native';
import { launchPlanner } from '../../support/launchPlanner';
import { createTestBlock } from '../../support/plannerFixtures';

async function openEditor(changes?: Parameters<typeof createTestBlock>[0]) {
  const app = await launchPlanner([createTestBlock(changes)]);
  await app.press(/^Polity, /);
  return app;
}

it('rejects an end before the start', async () => {
  const app = await openEditor();
  await app.pickDateTime(/^End, /, '06:00');
  await app.press('Save');
  expect(await screen.findByText('The end must be after the start.')).toBeVisible();
});

it('continues a block on the next day when it is split at midnight', async () => {
  const app = await openEditor({ startMin: 1320, endMin: 1380 });
  await app.pickDateTime(/^End, /, '06:00');
  await app.press('Split at midnight');
  await app.press('Save');
  await screen.findByRole('button', { name: 'Polity, 10:00 PM to 12:00 AM' });
  await app.press('Tuesday, 12 January, has blocks', 'radio');
  expect(await screen.findByRole('button', { name: 'Polity, 12:00 AM to 6:00 AM' })).toBeVisible();
});

it('saves the chosen icon and colour', async () => {
  const app = await openEditor();
  await app.press('Icon, Book');
  await app.press('Cricket', 'radio');
  await app.press('Green', 'radio');
  await app.press('Save');
  await app.press(/^Polity, /);
  expect(await screen.findByRole('button', { name: 'Icon, Cricket' })).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Green' })).toBeChecked();
});

it('saves the order of reordered items', async () => {
  const app = await openEditor({ itemTexts: ['Read', 'Write'] });
  await app.press('Reorder');
  await app.press('Move item 2 up');
  await app.press('Save');
  await app.press(/^Checklist of Polity/);
  await screen.findByText('Read');
  expect(screen.getAllByRole('checkbox').map((item) => item.props.accessibilityLabel)).toEqual([
    'Write',
    'Read',
  ]);
});

it('asks before dropping an unsaved title', async () => {
  const app = await openEditor();
  await app.fillField('Title', 'History');
  await app.press('Back');
  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});
