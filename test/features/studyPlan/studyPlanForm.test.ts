import {
  createStudyFormSchema,
  getStudyFormValues,
  type StudyFormValues,
} from '@/features/studyPlan/studyPlanForm';

const validateForm = (changes: Partial<StudyFormValues>) =>
  createStudyFormSchema(120, new Date('2027-01-11T10:40')).validate({
    ...getStudyFormValues(120, '2027-01-11'),
    ...changes,
  });

it('accepts Devanagari digits and stray spaces', async () => {
  expect(await validateForm({ firstPage: ' ४१', lastPage: '58 ' })).toMatchObject({
    firstPage: 41,
    lastPage: 58,
  });
});

it.each<[Partial<StudyFormValues>, string, string]>([
  [{ firstPage: '' }, 'firstPage', 'page'],
  [{ firstPage: '0' }, 'firstPage', 'page'],
  [{ firstPage: '1.5' }, 'firstPage', 'page'],
  [{ lastPage: 'end' }, 'lastPage', 'page'],
  [{ lastPage: '121' }, 'lastPage', 'page'],
  [{ firstPage: '9', lastPage: '8' }, 'lastPage', 'reversed'],
  [{ weekdays: [] }, 'weekdays', 'weekdays'],
  [{ finishDate: '2027-01-10' }, 'finishDate', 'noDays'],
  [{ finishDate: '2027-01-12', weekdays: [5] }, 'finishDate', 'noDays'],
  [{ finishDate: '2028-01-13' }, 'finishDate', 'tooFar'],
  [{ startMin: 1410, endMin: 1470 }, 'endMin', 'pastMidnight'],
])('rejects %j at path=%s with error=%s', async (changes, path, errorName) => {
  await expect(validateForm(changes)).rejects.toMatchObject({
    path,
    errors: [{ key: `studyPlan.errors.${errorName}` }],
  });
});
