import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/launchApp';

it('keeps the edited text of a past entry after a restart', async () => {
  const app = await launchApp();
  await app.openTab('Journal');
  await app.press('Friday, 8 January');
  await app.fillField('Journal entry', 'First draft');
  await app.press('Back');

  await app.press('Friday, 8 January, has an entry');
  expect(await screen.findByLabelText('Journal entry')).toHaveDisplayValue('First draft');
  await app.fillField('Journal entry', 'आज का दिन अच्छा था');
  await app.press('Back');

  await app.restart();
  await app.openTab('Journal');
  await app.press('Friday, 8 January, has an entry');
  expect(await screen.findByLabelText('Journal entry')).toHaveDisplayValue('आज का दिन अच्छा था');
});
