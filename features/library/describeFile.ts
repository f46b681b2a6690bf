import type { Translation } from '@/hooks/useTranslation';
import type { ImageSize } from '@/services/interfaces/ImageCodec';

export interface DescribedFile extends Partial<ImageSize> {
  sizeBytes: number;
  pageCount?: number;
  imageSize?: ImageSize;
}

/** Returns "7 pages · 1.2 MB" for a PDF and "200 × 230 · 48 KB" for an image. */
export function describeFile({ t, formatFileSize }: Translation, file: DescribedFile): string {
  const { widthPx, heightPx } = file.imageSize ?? file;
  const parts = [
    file.pageCount && t('library.pageCount', { count: file.pageCount }),
    widthPx && `${widthPx} × ${heightPx}`,
    formatFileSize(file.sizeBytes),
  ];
  return parts.filter(Boolean).join(' · ');
}
