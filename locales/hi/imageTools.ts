import type { imageTools as english } from '../en/imageTools';

export const imageTools: typeof english = {};
