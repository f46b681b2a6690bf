import { checkInFormSchema, getGoalFormValues, goalFormSchema, toGoalDraft } from '@/features/goals/goalForm';

it.each([
  ['25', 25],
  [' २५ ', 25],
  ['1,00,000', 100_000],
  ['2,5', 2.5],
  ['0.07', 0.07],
])('parses the amount %j as %d', (amount, expectedAmount) => {
  expect(checkInFormSchema.validateSync({ amount })).toEqual({ amount: expectedAmount });
});

it.each(['', '0', '-3', 'ten', '0.001', '99999999999'])('rejects the amount %j', (amount) => {
  expect(checkInFormSchema.isValidSync({ amount })).toBe(false);
});

it('drops the fields that were typed for another goal type', () => {
  const values = {
    ...getGoalFormValues(undefined),
    title: ' Walk ',
    targetValue: 'x',
    unit: 'km',
    dueDate: '2027-01-01',
  };
  expect(toGoalDraft(goalFormSchema.validateSync(values))).toEqual({
    type: 'habit',
    title: 'Walk',
    term: 'short',
    targetValue: null,
    unit: '',
    reminderTime: '20:00',
  });
});
