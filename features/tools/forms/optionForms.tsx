import type { ToolId } from '@/constants/toolIds';
import { imageOptionForms } from '@/features/imageTools/imageOptionForms';
import { CompressPdfForm } from './CompressPdfForm';
import { ImagesToPdfForm } from './ImagesToPdfForm';
import { MetadataForm } from './MetadataForm';
import type { OptionsForm } from './OptionsForm';
import { PageNumbersForm } from './PageNumbersForm';
import { PageRangesForm } from './PageRangesForm';
import { PdfToImagesForm } from './PdfToImagesForm';
import { ProtectForm } from './ProtectForm';
import { RotationForm } from './RotationForm';
import { UnlockForm } from './UnlockForm';
import { WatermarkForm } from './WatermarkForm';

/** A tool without a form has no options, or gets them from another screen. */
export const OPTION_FORMS: Partial<Record<ToolId, OptionsForm>> = {
  splitPdf: (props) => <PageRangesForm {...props} toolId="splitPdf" />,
  extractPages: (props) => <PageRangesForm {...props} toolId="extractPages" />,
  deletePages: (props) => <PageRangesForm {...props} toolId="deletePages" />,
  rotatePdf: RotationForm,
  compressPdf: CompressPdfForm,
  convertPdfToImages: PdfToImagesForm,
  convertImagesToPdf: ImagesToPdfForm,
  addWatermark: WatermarkForm,
  addPageNumbers: PageNumbersForm,
  editMetadata: MetadataForm,
  protectPdf: ProtectForm,
  unlockPdf: UnlockForm,
  rotateImage: RotationForm,
  ...imageOptionForms,
};
