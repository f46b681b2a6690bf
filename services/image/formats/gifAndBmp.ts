import { UPRIGHT_ORIENTATION, type ImageHeader } from '../ImageInfo';
import { readView, type ByteSource } from './byteSource';

const BMP_CORE_HEADER_LENGTH = 12;

export function readGifHeader(source: ByteSource): ImageHeader {
  const view = readView(source, 6, 4);
  return {
    widthPx: view.getUint16(0, true),
    heightPx: view.getUint16(2, true),
    // Any frame can declare a transparent colour or leave part of the canvas uncovered.
    hasAlpha: true,
    orientation: UPRIGHT_ORIENTATION,
  };
}

export function readBmpHeader(source: ByteSource): ImageHeader {
  const view = readView(source, 14, 16);
  const isCoreHeader = view.getUint32(0, true) === BMP_CORE_HEADER_LENGTH;
  return {
    widthPx: isCoreHeader ? view.getUint16(4, true) : view.getInt32(4, true),
    // A negative height means that the rows are stored from the top.
    heightPx: isCoreHeader ? view.getUint16(6, true) : Math.abs(view.getInt32(8, true)),
    hasAlpha: !isCoreHeader && view.getUint16(14, true) === 32,
    orientation: UPRIGHT_ORIENTATION,
  };
}
