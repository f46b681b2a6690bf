import type { ImageFormat, ImageSize } from '@/services/interfaces/ImageCodec';
import { JobError } from '@/services/jobs/JobError';
import {
  encodeSource,
  getEditedSize,
  HIGH_QUALITY,
  prepareSource,
  resizeSource,
  type ImageSource,
} from './encodeImage';
import { getLongEdgePx, limitSize } from './imageGeometry';
import type { EncodedImage, ImageJob } from './ImageJob';
import { padImage } from './padImage';
import type { SizeRange } from './sizeRange';

const LOWEST_QUALITY = 0.02;
/** Below this quality, fewer pixels look better than stronger compression. */
const DOWNSCALE_QUALITY = 0.5;
const MIN_LONG_EDGE_PX = 96;
/** File size falls more slowly than pixel count, so each estimate aims below the limit. */
const SCALE_MARGIN = 0.93;
const BISECTION_STEP_COUNT = 5;
/** A result this close to the maximum ends the search. */
const SUFFICIENT_SIZE_RATIO = 0.93;

export interface RangeRequest extends SizeRange {
  format: ImageFormat;
  canDownscale: boolean;
  reportProgress(fraction: number): void;
}

interface Attempt extends EncodedImage {
  quality: number;
}

type EncodeAttempt = (quality: number, size?: ImageSize) => Promise<Attempt>;

async function downscaleToFit(
  encode: EncodeAttempt,
  firstAttempt: Attempt,
  maxSizeBytes: number,
): Promise<Attempt> {
  let attempt = firstAttempt;
  while (attempt.sizeBytes > maxSizeBytes && getLongEdgePx(attempt.imageSize) > MIN_LONG_EDGE_PX) {
    const scale = SCALE_MARGIN * Math.sqrt(maxSizeBytes / attempt.sizeBytes);
    const longEdgePx = Math.max(MIN_LONG_EDGE_PX, Math.floor(getLongEdgePx(attempt.imageSize) * scale));
    attempt = await encode(attempt.quality, limitSize(firstAttempt.imageSize, longEdgePx));
  }
  return attempt;
}

/** Bisects between the quality of `fittingAttempt` and `maxQuality`. */
async function raiseQuality(
  encode: EncodeAttempt,
  fittingAttempt: Attempt,
  maxQuality: number,
  maxSizeBytes: number,
): Promise<Attempt> {
  let bestAttempt = fittingAttempt;
  let upperQuality = maxQuality;
  for (let stepIndex = 0; stepIndex < BISECTION_STEP_COUNT; stepIndex += 1) {
    if (bestAttempt.sizeBytes >= SUFFICIENT_SIZE_RATIO * maxSizeBytes) break;
    const attempt = await encode((bestAttempt.quality + upperQuality) / 2, bestAttempt.imageSize);
    if (attempt.sizeBytes <= maxSizeBytes) bestAttempt = attempt;
    else upperQuality = attempt.quality;
  }
  return bestAttempt;
}

/** Returns the best attempt within the maximum or, when there is none, the last and smallest one. */
async function searchEncoding(encode: EncodeAttempt, request: RangeRequest): Promise<Attempt> {
  const { format, minSizeBytes, maxSizeBytes, canDownscale } = request;
  const firstAttempt = await encode(HIGH_QUALITY);
  if (format === 'png')
    return canDownscale ? downscaleToFit(encode, firstAttempt, maxSizeBytes) : firstAttempt;

  if (firstAttempt.sizeBytes < minSizeBytes) {
    const topAttempt = await encode(1);
    return topAttempt.sizeBytes <= maxSizeBytes
      ? topAttempt
      : raiseQuality(encode, firstAttempt, 1, maxSizeBytes);
  }
  if (firstAttempt.sizeBytes <= maxSizeBytes) return firstAttempt;

  let attempt = await encode(DOWNSCALE_QUALITY);
  if (canDownscale) attempt = await downscaleToFit(encode, attempt, maxSizeBytes);
  if (attempt.sizeBytes <= maxSizeBytes) return raiseQuality(encode, attempt, HIGH_QUALITY, maxSizeBytes);

  attempt = await encode(LOWEST_QUALITY, attempt.imageSize);
  return attempt.sizeBytes <= maxSizeBytes
    ? raiseQuality(encode, attempt, DOWNSCALE_QUALITY, maxSizeBytes)
    : attempt;
}

/** Encodes at the highest quality that the size range allows, or throws `targetSizeUnreachable`. */
export async function encodeWithinRange(
  job: ImageJob,
  source: ImageSource,
  request: RangeRequest,
): Promise<EncodedImage> {
  const preparedSource = await prepareSource(job, source, request.format);
  const fullLongEdgePx = getLongEdgePx(getEditedSize(preparedSource));
  const attemptSizesBytes: number[] = [];

  const encode: EncodeAttempt = async (quality, size) => {
    const isDownscaled = size !== undefined && getLongEdgePx(size) < fullLongEdgePx;
    const attemptSource = isDownscaled ? resizeSource(preparedSource, size) : preparedSource;
    const image = await encodeSource(job, attemptSource, request.format, quality);
    const attemptCount = attemptSizesBytes.push(image.sizeBytes);
    // The number of attempts is not known in advance.
    request.reportProgress(attemptCount / (attemptCount + 2));
    return { ...image, quality };
  };

  const image = await searchEncoding(encode, request);
  if (image.sizeBytes > request.maxSizeBytes) {
    const smallestSizeBytes = Math.min(...attemptSizesBytes);
    const message = `smallestSizeBytes=${smallestSizeBytes} exceeds maxSizeBytes=${request.maxSizeBytes}`;
    throw new JobError('targetSizeUnreachable', message, { smallestSizeBytes });
  }
  return padImage(job, image, request.minSizeBytes);
}
