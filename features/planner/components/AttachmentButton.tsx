import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/Sheet';
import { AttachmentList } from '@/features/attachments/components/AttachmentList';
import { useAttachedEntries, useAttachmentSummary } from '@/features/attachments/useAttachments';
import { useTranslation } from '@/hooks/useTranslation';
import type { Block } from '../block';
import { getBlockTitle } from '../blockText';
import { useOpenBlockFile } from '../useOpenBlockFile';
import { BlockPill } from './BlockPill';

/** Opens a block's only file, or a sheet of its files. */
export function AttachmentButton({ block }: { block: Block }): ReactNode {
  const { t } = useTranslation();
  const openFile = useOpenBlockFile(block);
  const [firstEntry, secondEntry] = useAttachedEntries(block.fileIds);
  const summary = useAttachmentSummary(block.fileIds);
  const [isOpen, setIsOpen] = useState(false);
  if (!firstEntry || summary === undefined) return null;
  const title = getBlockTitle(block, t);

  function openFromSheet(fileId: string): void {
    setIsOpen(false);
    void openFile(fileId);
  }

  return (
    <>
      <BlockPill
        canShrink
        icon="paperclip"
        text={summary}
        label={t('planner.block.openFiles', { files: summary, title })}
        onPress={() => (secondEntry ? setIsOpen(true) : void openFile(firstEntry.id))}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <AttachmentList fileIds={block.fileIds} onOpen={openFromSheet} />
        </Sheet>
      )}
    </>
  );
}
