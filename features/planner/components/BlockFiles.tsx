import type { ReactNode } from 'react';
import { AttachmentList } from '@/features/attachments/components/AttachmentList';
import type { Block } from '../block';
import { useOpenBlockFile } from '../useOpenBlockFile';

export function BlockFiles({ block }: { block: Pick<Block, 'fileIds' | 'study'> }): ReactNode {
  return <AttachmentList fileIds={block.fileIds} onOpen={useOpenBlockFile(block)} />;
}
