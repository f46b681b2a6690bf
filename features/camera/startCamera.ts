import type { FilePath } from '@/services/interfaces/FileStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';

/** Where expo-image-picker writes a photo, on both platforms. */
const PICKER_DIRECTORY: FilePath = 'cache/ImagePicker';

/** Android may kill the app while the camera is open, which leaves the photo and its location in the cache. */
export async function startCamera({ services }: AppRuntime): Promise<void> {
  services.fileStore.deletePath(PICKER_DIRECTORY);
}
