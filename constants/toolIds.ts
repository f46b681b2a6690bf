export const TOOL_IDS = [
  'mergePdf',
  'splitPdf',
  'reorderPages',
  'extractPages',
  'deletePages',
  'rotatePdf',
  'compressPdf',
  'convertPdfToImages',
  'convertImagesToPdf',
  'addWatermark',
  'addPageNumbers',
  'editMetadata',
  'protectPdf',
  'unlockPdf',
  'compressImage',
  'resizeImage',
  'cropImage',
  'rotateImage',
  'convertImage',
  'fitImage',
] as const;

export type ToolId = (typeof TOOL_IDS)[number];
