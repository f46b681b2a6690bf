import { buildBlocks, getNewFormValues } from '@/features/planner/blockForm';

it.each([
  ['23-hour', '2027-03-14', '2027-03-15'],
  ['25-hour', '2027-11-07', '2027-11-08'],
] as const)('continues a block that is split on a %s day on the next date', (_, date, expectedDate) => {
  const values = {
    ...getNewFormValues(date, { startMin: 1320, endMin: 360 }),
    title: 'Shift',
    isSplit: true,
  };
  expect(buildBlocks(values, undefined, new Date(`${date}T12:00`)).nextDayBlock).toMatchObject({
    date: expectedDate,
    endMin: 360,
  });
});
