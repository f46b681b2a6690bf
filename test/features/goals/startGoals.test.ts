import { createCheckInStore } from '@/features/goals/checkInStore';
import { createGoalStore } from '@/features/goals/goalStore';
import { startGoals } from '@/features/goals/startGoals';
import { createTestRuntime, createTestServices, type TestServices } from '../../support/createTestServices';
import { killAfterWrites } from '../../support/killAfterWrites';

async function setUpHabit() {
  const services = createTestServices();
  const runtime = await createTestRuntime(services);
  const goalStore = runtime.getStore(createGoalStore);
  const { id: goalId } = await goalStore.addGoal({ title: 'Walk', type: 'habit' });
  const { addCheckIn } = runtime.getStore(createCheckInStore);
  await addCheckIn(goalId, '2027-01-10');
  return { services, goalStore, goalId, addCheckIn };
}

async function relaunchGoals(services: TestServices) {
  const runtime = await createTestRuntime(services);
  await startGoals(runtime);
  return runtime;
}

it('updates the streak after a kill between the check-in and the goal', async () => {
  const { services, goalId, addCheckIn } = await setUpHabit();
  const nextServices = killAfterWrites(services, 2);
  await addCheckIn(goalId, '2027-01-11');
  const runtime = await relaunchGoals(nextServices);
  expect((await runtime.getStore(createGoalStore).readGoal(goalId))?.currentStreak).toBe(2);
});

it('removes the check-ins that a kill during deletion left', async () => {
  const { services, goalStore, goalId } = await setUpHabit();
  const nextServices = killAfterWrites(services, 1);
  await goalStore.deleteGoal(goalId);
  await relaunchGoals(nextServices);
  expect(await nextServices.keyValueStore.getAllKeys()).toEqual(['header']);
});

it('sets aside an unreadable month that has no goal', async () => {
  const services = createTestServices();
  await services.keyValueStore.multiSet([['g1/goalCheckIn/deleted/2027-01', '{']]);
  await relaunchGoals(services);
  expect(await services.keyValueStore.getAllKeys()).not.toContain('g1/goalCheckIn/deleted/2027-01');
});

it('reads no record when nothing was cut off', async () => {
  const { services } = await setUpHabit();
  services.keyValueStore.readKeys.length = 0;
  await relaunchGoals(services);
  expect(services.keyValueStore.readKeys).toEqual(['header']);
});
