import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/launchApp';

it('ends on a Hindi Home with an empty day when Hindi is chosen and templates are skipped', async () => {
  const app = await launchApp({ onboarded: false });
  await app.press('हिन्दी', 'radio');
  await app.press('आगे बढ़ें');
  await app.press('अभी नहीं');
  await screen.findByText('बनी-बनाई दिनचर्या से शुरू करें');
  await app.press('अभी नहीं');

  expect(await screen.findByText('सुप्रभात')).toBeOnTheScreen();
  expect(screen.getByText('—')).toBeOnTheScreen();
  await app.openTab('प्लानर');
  expect(await screen.findByText('अभी कुछ तय नहीं है। ब्लॉक जोड़ने के लिए किसी समय पर टैप करें।')).toBeOnTheScreen();
});
