import { expect, test } from './support/fixtures';

test('ends on a Hindi Home with an empty day when Hindi is chosen and templates are skipped', async ({
  app,
}) => {
  await app.launch({ onboarded: false });
  await app.press('हिन्दी', 'radio');
  await app.press('आगे बढ़ें');
  await app.press('अभी नहीं');
  await app.press('अभी नहीं');

  await expect(app.getText('सुप्रभात')).toBeVisible();
  await expect(app.getText('—')).toBeVisible();
  await app.openTab('प्लानर');
  await expect(app.getText('अभी कुछ तय नहीं है। ब्लॉक जोड़ने के लिए किसी समय पर टैप करें।')).toBeVisible();
});
