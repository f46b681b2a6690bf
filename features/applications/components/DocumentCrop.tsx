import type { ReactNode } from 'react';
import { SkeletonRows } from '@/components/SkeletonRows';
import { CropEditor } from '@/features/imageTools/components/CropEditor';
import { getFullCropBox } from '@/features/imageTools/cropGeometry';
import { usePageImage } from '@/features/library/pageImages/usePageImage';
import type { InputFile } from '@/features/tools/inputs/InputFile';
import { useTranslation } from '@/hooks/useTranslation';
import { getCenteredCropBox } from '@/services/image/imageGeometry';
import type { FilePath } from '@/services/interfaces/FileStore';
import type { CropBox, ImageSize } from '@/services/interfaces/ImageCodec';
import type { Requirement } from '../checklist';
import type { CropSelection } from '../convertDocument';
import { describeRequirement } from '../describeRequirement';

const PAGE_PREVIEW_DIMENSION_PX = 1200;

interface CropProps {
  requirement: Requirement;
  /** Undefined until the user moves the box. */
  cropBox: CropBox | undefined;
  onChange(selection: CropSelection): void;
}

function ImageCrop({
  path,
  imageSize,
  requirement,
  cropBox,
  onChange,
}: CropProps & { path: FilePath; imageSize: ImageSize }): ReactNode {
  const translation = useTranslation();
  const { widthPx, heightPx } = requirement;
  const aspectRatio = widthPx && heightPx ? widthPx / heightPx : undefined;
  const initialBox = aspectRatio ? getCenteredCropBox(imageSize, aspectRatio) : getFullCropBox(imageSize);
  return (
    <CropEditor
      path={path}
      imageSize={imageSize}
      cropBox={cropBox ?? initialBox}
      aspectRatio={aspectRatio}
      sizeLabel={describeRequirement(translation, requirement)}
      onChange={(nextBox) => onChange({ cropBox: nextBox, imageSize })}
    />
  );
}

function PageCrop({ input: { path, password }, ...props }: CropProps & { input: InputFile }): ReactNode {
  const { image, hasFailed } = usePageImage({
    path,
    password,
    pageIndex: 0,
    maxDimensionPx: PAGE_PREVIEW_DIMENSION_PX,
  });
  // The conversion renders the page again, and reports the failure then.
  if (hasFailed) return null;
  return image ? <ImageCrop {...props} path={image.path} imageSize={image} /> : <SkeletonRows rowCount={1} />;
}

/** The crop of an image, or of the one page of a PDF, in the shape that the requirement fixes. */
export function DocumentCrop({ input, ...props }: CropProps & { input: InputFile }): ReactNode {
  return input.imageSize ? (
    <ImageCrop {...props} path={input.path} imageSize={input.imageSize} />
  ) : (
    <PageCrop {...props} input={input} />
  );
}
