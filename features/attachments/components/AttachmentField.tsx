import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { LibraryPickerSheet } from '@/features/library/components/LibraryPickerSheet';
import { libraryFileCollection } from '@/features/library/libraryFile';
import { useRecordKeys } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { appendFileIds, MAX_ATTACHMENT_COUNT } from '../attachment';
import { useAttachmentImport } from '../useAttachmentImport';
import { useAttachedEntries } from '../useAttachments';
import { AttachmentList } from './AttachmentList';

interface AttachmentFieldProps {
  fileIds: readonly string[];
  onChange(fileIds: string[]): void;
}

/** Renders cards, so it belongs directly in an editor's column. Without attachments it is one row. */
export function AttachmentField({ fileIds, onChange }: AttachmentFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const existingIds = useAttachedEntries(fileIds).map(({ id }) => id);
  const deletedCount = fileIds.length - existingIds.length;
  const availableCount = MAX_ATTACHMENT_COUNT - existingIds.length;
  const isLibraryEmpty = useRecordKeys(libraryFileCollection).length === 0;
  const attachFiles = (addedIds: string[]): void => onChange(appendFileIds(existingIds, addedIds));
  const { isImporting, startImport } = useAttachmentImport(attachFiles);

  function openPicker(): void {
    Keyboard.dismiss();
    if (isLibraryEmpty) void startImport();
    else setIsPickerOpen(true);
  }

  return (
    <>
      <AttachmentList
        fileIds={fileIds}
        onRemove={(removedId) => onChange(fileIds.filter((id) => id !== removedId))}
      />
      {deletedCount > 0 && (
        <Notice
          tone="warning"
          message={t('attachments.deleted', { count: deletedCount })}
          action={{ label: t('common.clear'), onPress: () => onChange(existingIds) }}
        />
      )}
      {availableCount > 0 ? (
        <RowGroup>
          <ListRow
            title={t(existingIds.length > 0 ? 'attachments.attachMore' : 'attachments.attach')}
            leading={<Icon name="paperclip" color="primary" />}
            control={
              <Button
                variant="link"
                label={t('attachments.fromPhone')}
                isBusy={isImporting}
                onPress={startImport}
              />
            }
            onPress={openPicker}
          />
        </RowGroup>
      ) : (
        <Notice tone="neutral" message={t('attachments.limit', { count: MAX_ATTACHMENT_COUNT })} />
      )}
      {isPickerOpen && (
        <LibraryPickerSheet
          maxFileCount={availableCount}
          onPick={(files) => attachFiles(files.map(({ id }) => id))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
