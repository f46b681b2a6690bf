export const MAX_INPUT_SIZE_BYTES = 200 * 1024 * 1024;
export const MAX_BATCH_FILE_COUNT = 20;
export const MAX_IMAGES_PER_PDF = 200;
export const MAX_IMAGE_PIXEL_COUNT = 120_000_000;
export const MIN_IMAGE_DIMENSION_PX = 16;
export const MAX_IMAGE_DIMENSION_PX = 10_000;
export const MIN_PASSWORD_LENGTH = 4;
export const MAX_PASSWORD_LENGTH = 32;
