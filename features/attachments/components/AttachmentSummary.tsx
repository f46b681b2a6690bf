import type { ReactNode } from 'react';
import { IconCaption } from '@/components/IconCaption';
import { useAttachmentSummary } from '../useAttachments';

/** A paperclip and one line of text, for use inside another touch target. */
export function AttachmentSummary({ fileIds }: { fileIds: readonly string[] }): ReactNode {
  const summary = useAttachmentSummary(fileIds);
  return summary !== undefined && <IconCaption icon="paperclip" text={summary} />;
}
