import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useFeatureStore, useServices } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import type { FilePath } from '@/services/interfaces/FileStore';
import type { FileKind } from '@/services/tools/ToolDefinition';
import { LIBRARY_DIRECTORY } from '../libraryFile';
import { createThumbnailStore } from '../thumbnailStore';

const ASPECT_RATIO = 0.8;

function ThumbnailImage({ uri, kind }: { uri: string | undefined; kind: FileKind }): ReactNode {
  const { colors } = useTheme();
  return uri ? (
    <Image
      testID="thumbnail"
      source={{ uri }}
      recyclingKey={uri}
      // A disk cache would keep a copy of a deleted file.
      cachePolicy="memory"
      enforceEarlyResizing
      contentFit="cover"
      contentPosition={kind === 'pdf' ? 'top' : 'center'}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.paper }]}
    />
  ) : null;
}

function FirstPage({ path }: { path: FilePath }): ReactNode {
  const thumbnails = useFeatureStore(createThumbnailStore);
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const controller = new AbortController();
    const isInLibrary = path.startsWith(`${LIBRARY_DIRECTORY}/`);
    const loadThumbnail = isInLibrary ? thumbnails.loadThumbnail : thumbnails.loadTemporaryThumbnail;
    // A file that cannot be rendered keeps its icon.
    loadThumbnail(path, controller.signal).then(setUri, () => setUri(undefined));
    return () => controller.abort();
  }, [path, thumbnails]);
  return <ThumbnailImage kind="pdf" uri={uri} />;
}

function FilePreview({ path, kind }: { path: FilePath; kind: FileKind }): ReactNode {
  const { fileStore } = useServices();
  if (kind === 'image') return <ThumbnailImage kind="image" uri={fileStore.getUri(path)} />;
  return <FirstPage key={path} path={path} />;
}

interface FileThumbnailProps {
  path: FilePath;
  kind: FileKind;
  /** Shows a lock, and never the contents. */
  isEncrypted?: boolean;
  isMissing?: boolean;
  width?: number;
}

function getPlaceholder(props: FileThumbnailProps): {
  icon: IconName;
  color: ColorName;
  background: ColorName;
} {
  if (props.isMissing) return { icon: 'file-question-outline', color: 'warning', background: 'warningTint' };
  if (props.isEncrypted) return { icon: 'lock', color: 'primary', background: 'primaryTint' };
  const icon = props.kind === 'pdf' ? 'file-document-outline' : 'image-outline';
  return { icon, color: 'textSecondary', background: 'fill' };
}

export function FileThumbnail(props: FileThumbnailProps): ReactNode {
  const { path, kind, isEncrypted, isMissing, width = 40 } = props;
  const { colors } = useTheme();
  const { icon, color, background } = getPlaceholder(props);
  const size = { width, height: width / ASPECT_RATIO, borderRadius: Math.min(12, width * 0.18) };
  return (
    <View style={[styles.frame, size, { backgroundColor: colors[background], borderColor: colors.border }]}>
      <Icon name={icon} size={Math.min(32, width * 0.55)} color={color} />
      {!isEncrypted && !isMissing && <FilePreview path={path} kind={kind} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
