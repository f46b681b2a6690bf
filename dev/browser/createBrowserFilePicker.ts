import type { FilePicker, PickedFile } from '@/services/interfaces/FilePicker';

function openFileInput(accept: string, maxFileCount: number): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: maxFileCount > 1,
    hidden: true,
  });
  return new Promise((resolve) => {
    function resolveSelection(): void {
      const files = Array.from(input.files ?? []);
      resolve(
        files.map((file) => ({ uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size })),
      );
      input.remove();
    }
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    document.body.append(input);
    input.click();
  });
}

/** Every source opens the browser's file dialog. */
export function createBrowserFilePicker(): FilePicker {
  return {
    pickDocuments: ({ mimeTypes, maxFileCount }) => openFileInput(mimeTypes.join(','), maxFileCount),
    pickGalleryImages: ({ maxFileCount }) => openFileInput('image/*', maxFileCount),
    capturePhoto: () => openFileInput('image/*', 1),
    releaseFile: ({ uri }) => URL.revokeObjectURL(uri),
  };
}
