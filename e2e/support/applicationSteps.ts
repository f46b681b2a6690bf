import sharp from 'sharp';
import type { NamedBytes } from '@/test/support/toolInputs';
import type { PreviewApp } from './PreviewApp';

/** A sheet of paper on a desk, as a camera sees it. */
export async function createPagePhoto(name = 'page.jpg', color = '#1D4ED8'): Promise<NamedBytes> {
  const lines = Array.from(
    { length: 12 },
    (_, index) =>
      `<rect x="230" y="${480 + 70 * index}" width="${740 - 90 * (index % 3)}" height="20" fill="#CBD5E1"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600">
    <rect width="1200" height="1600" fill="#8B5E3C"/><rect x="140" y="150" width="920" height="1300" fill="#FAFAF5"/>
    <rect x="230" y="260" width="740" height="120" fill="${color}"/>${lines.join('')}
  </svg>`;
  return { name, bytes: await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer() };
}

/** Presses a control that opens the file dialog or the camera, and answers with `files`. */
export async function pressAndPick(app: PreviewApp, label: string, ...files: NamedBytes[]) {
  const [fileChooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press(label)]);
  await fileChooser.setFiles(
    files.map(({ name, bytes }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
}

/** Opens the empty checklist of a new task. */
export async function openNewChecklist(app: PreviewApp, title: string) {
  await app.launch();
  await app.navigate('TaskEditor');
  await app.fillField('Title', title);
  await app.press(/^Documents for a form/);
  await app.getText('What does the form ask for?').waitFor();
}

export async function addPreset(app: PreviewApp, name: string) {
  await app.press('Add a document');
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${name},`) })
    .click();
}
