import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/launchApp';

jest.mock('pdf-lib/cjs', () => {
  throw new Error('pdf-lib was evaluated');
});
jest.mock('fontkit', () => {
  throw new Error('fontkit was evaluated');
});

it('reaches the Tools hub without evaluating pdf-lib or fontkit', async () => {
  const app = await launchApp();
  await app.openTab('Tools');
  expect(await screen.findByText('Organize PDF')).toBeOnTheScreen();
});
