import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';
import type { FileKind } from '@/services/tools/ToolDefinition';
import { findEntriesForFiles, openHubEntry, type HubEntry } from '../hubEntries';
import { ToolGrid } from './ToolGrid';

interface ToolPickerSheetProps {
  /** Library files. */
  files: { id: string; kind: FileKind }[];
  /** Called before a chosen tool opens too. */
  onClose(): void;
}

export function ToolPickerSheet({ files, onClose }: ToolPickerSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const entries = findEntriesForFiles(files);

  function openEntry(entry: HubEntry): void {
    onClose();
    openHubEntry(
      navigation,
      entry,
      files.map((file) => file.id),
    );
  }

  return (
    <Sheet title={t('tools.result.chooseTool')} onClose={onClose}>
      {entries.length > 0 ? (
        <ToolGrid entries={entries} onPress={openEntry} />
      ) : (
        <Notice message={t('tools.result.noTool')} />
      )}
    </Sheet>
  );
}
