import { screen, waitFor } from '@testing-library/react-native';
import type { ToolId } from '@/constants/toolIds';
import type { QueuedFile } from './FakeFilePicker';
import type { TestApp } from './launchApp';

/** Picks `files` from the device on an empty Tool screen, and waits until they are inspected. */
export async function pickInputs(app: TestApp, ...files: QueuedFile[]) {
  app.services.filePicker.queueSelection(...files);
  await app.press(/^Choose (a PDF|PDFs|an image|images)$/);
  await app.press('Files');
  await screen.findAllByLabelText(/^Remove /, { includeHiddenElements: true });
  await waitFor(() => expect(screen.queryByLabelText('Loading', { includeHiddenElements: true })).toBeNull());
}

export async function openTool(app: TestApp, toolId: ToolId, ...files: QueuedFile[]) {
  await app.navigate('Tool', { toolId });
  await pickInputs(app, ...files);
}
