import type { IconName } from '@/constants/icons';
import { palette } from '@/constants/theme';
import { FIT_PRESETS, type FitPresetId } from '@/features/imageTools/fitPresets';
import type { TranslationKey } from '@/locales/translate';
import { isSameRequirement, type DocumentFormat, type Requirement } from './checklist';

export interface DocumentPreset {
  nameKey: TranslationKey;
  icon: IconName;
  requirement: Requirement;
}

function createFitPreset(presetId: FitPresetId, format: DocumentFormat, icon: IconName): DocumentPreset {
  return {
    nameKey: `imageTools.fit.presets.${presetId}`,
    icon,
    requirement: { ...FIT_PRESETS[presetId], format },
  };
}

/** The presets of Fit to size, and the range that forms commonly give for a scanned certificate. */
export const DOCUMENT_PRESETS: DocumentPreset[] = [
  createFitPreset('photo', 'jpg', 'account-box-outline'),
  createFitPreset('signature', 'jpg', 'signature-freehand'),
  createFitPreset('thumbImpression', 'jpg', 'fingerprint'),
  createFitPreset('declaration', 'jpg', 'text-box-edit-outline'),
  createFitPreset('passportPhoto', 'jpg', 'card-account-details-outline'),
  {
    nameKey: 'applications.presets.certificate',
    icon: 'certificate-outline',
    requirement: { format: 'pdf', minSizeKb: 50, maxSizeKb: 300 },
  },
  createFitPreset('document', 'pdf', 'file-document-outline'),
];

export function getRequirementIcon(requirement: Requirement): IconName {
  const preset = DOCUMENT_PRESETS.find((candidate) => isSameRequirement(candidate.requirement, requirement));
  return preset?.icon ?? (requirement.format === 'pdf' ? 'file-document-outline' : 'image-outline');
}

export function getFormatAccent({ format }: Requirement): string {
  return format === 'pdf' ? palette.blue : palette.pink;
}
