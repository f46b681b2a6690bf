import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { FilePicker, PickedFile } from '@/services/interfaces/FilePicker';

// Android's photo picker throws above MediaStore.getPickImagesMaxLimit().
const MAX_GALLERY_SELECTION_COUNT = 100;
// Without editing, a quality of 1 returns the original bytes instead of recompressing them.
const ORIGINAL_QUALITY = 1;

function toPickedFiles({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, fileSize }) => ({
    uri,
    name: fileName ?? Paths.basename(uri),
    sizeBytes: fileSize ?? null,
  }));
}

/** iOS always hands out a copy. Android copies gallery and camera images only, into the cache directory. */
function isPickerCopy(uri: string): boolean {
  return Platform.OS === 'ios' || uri.startsWith(Paths.cache.uri);
}

export function createDeviceFilePicker(): FilePicker {
  return {
    async pickDocuments({ mimeTypes, maxFileCount }) {
      // Android's cache copy runs on the main thread, before the sizes can be checked.
      const { assets } = await getDocumentAsync({
        type: mimeTypes,
        multiple: maxFileCount > 1,
        copyToCacheDirectory: false,
      });
      return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, sizeBytes: size ?? null }));
    },

    async pickGalleryImages({ maxFileCount }) {
      const result = await launchImageLibraryAsync({
        mediaTypes: 'images',
        quality: ORIGINAL_QUALITY,
        allowsMultipleSelection: maxFileCount > 1,
        selectionLimit: Math.min(maxFileCount, MAX_GALLERY_SELECTION_COUNT),
        orderedSelection: true,
      });
      return toPickedFiles(result);
    },

    async capturePhoto() {
      const { granted } = await requestCameraPermissionsAsync();
      if (!granted) return 'permissionDenied';
      return toPickedFiles(await launchCameraAsync({ mediaTypes: 'images', quality: ORIGINAL_QUALITY }));
    },

    releaseFile({ uri }) {
      if (!isPickerCopy(uri)) return;
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}
