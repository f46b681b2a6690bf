import type { FakeClock } from './FakeClock';
import { FakeNotifier } from './FakeNotifier';

/** Returns a notifier that delivers as `clock` moves. */
export function createFakeNotifier(clock: FakeClock): FakeNotifier {
  const notifier = new FakeNotifier();
  notifier.advanceTime(clock.getNow());
  clock.addListener((now) => notifier.advanceTime(now));
  return notifier;
}
