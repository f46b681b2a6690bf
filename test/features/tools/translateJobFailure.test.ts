import { translateJobFailure } from '@/features/tools/translateJobFailure';
import { createTranslation } from '@/hooks/useTranslation';
import { createFailure } from '@/services/jobs/JobError';

it.each([
  [createFailure('notEnoughSpace'), 'Not enough space'],
  [
    createFailure('targetSizeUnreachable', { smallestSizeBytes: 1_240_001 }),
    'It cannot be made that small. The smallest it gets is 1,241 KB.',
  ],
  [
    createFailure('invalidOptions', { reason: 'outOfRange', part: '9', pageCount: 7 }),
    '“9” is outside this PDF, which ends at page 7.',
  ],
])('translates %j', (failure, expectedText) => {
  expect(translateJobFailure(createTranslation('en', false), failure)).toBe(expectedText);
});
