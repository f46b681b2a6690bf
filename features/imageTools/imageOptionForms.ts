import type { ToolId } from '@/constants/toolIds';
import type { OptionsForm } from '@/features/tools/forms/OptionsForm';
import { CompressImageForm } from './forms/CompressImageForm';
import { ConvertImageForm } from './forms/ConvertImageForm';
import { CropImageForm } from './forms/CropImageForm';
import { FitImageForm } from './forms/FitImageForm';
import { ResizeImageForm } from './forms/ResizeImageForm';

/** `rotateImage` is absent because it shares its form with `rotatePdf`. */
export const imageOptionForms: Partial<Record<ToolId, OptionsForm>> = {
  compressImage: CompressImageForm,
  resizeImage: ResizeImageForm,
  cropImage: CropImageForm,
  convertImage: ConvertImageForm,
  fitImage: FitImageForm,
};
