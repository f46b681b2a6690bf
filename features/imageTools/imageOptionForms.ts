import type { ToolId } from '@/constants/toolIds';
import type { OptionsForm } from '@/features/tools/forms/OptionsForm';
import { CropImageForm } from './forms/CropImageForm';

/** `rotateImage` is absent because it shares its form with `rotatePdf`. */
export const imageOptionForms: Partial<Record<ToolId, OptionsForm>> = {
  cropImage: CropImageForm,
};
