import { CommonActions } from '@react-navigation/native';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { App } from '@/app/App';
import type { RootStackParamList } from '@/constants/routes';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { createNavigationRef } from '@/hooks/createNavigationRef';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { createTestRuntime, createTestServices, type TestServices } from './createTestServices';
import { FakePdfViewer } from './FakePdfViewer';

interface LaunchOptions {
  services?: TestServices;
  onboarded?: boolean;
  /** Stores records before the app starts. */
  seed?(runtime: AppRuntime): Promise<unknown>;
}

/** The whole app, with real navigation and real timers, over stand-ins for the device. */
export class TestApp {
  runtime!: AppRuntime;

  constructor(readonly services: TestServices) {}

  async start() {
    const previousRuntime = this.runtime;
    const services = { ...this.services, PdfViewer: FakePdfViewer };
    render(<App services={services} onLaunch={(runtime) => (this.runtime = runtime)} />);
    await waitFor(() => expect(this.runtime !== previousRuntime).toBe(true));
  }

  async restart() {
    screen.unmount();
    await this.start();
  }

  async navigate<Name extends keyof RootStackParamList>(name: Name, params?: RootStackParamList[Name]) {
    const action = CommonActions.navigate(name, params, { pop: true });
    await act(async () => this.runtime.getStore(createNavigationRef).dispatch(action));
  }

  /** Presses the control whose accessibility label is `name`, as soon as it is enabled. */
  async press(name: string | RegExp, role = 'button') {
    const matches = await screen.findAllByRole(role, { name, disabled: false });
    await userEvent.press(matches.at(-1)!);
  }

  async openTab(name: string) {
    await this.press(name, 'tab');
  }

  async fillField(label: string, text: string) {
    await userEvent.paste(await screen.findByLabelText(label), text);
  }

  /** Presses the field or button `name` and confirms `value`, which is YYYY-MM-DD or HH:mm. */
  async pickDateTime(name: string | RegExp, value: string) {
    const dateTime = value.includes(':') ? `2027-01-11T${value}` : `${value}T00:00`;
    this.services.dateTimePicker.queuedValues.push(new Date(dateTime));
    await this.press(name);
  }

  async advanceMinutes(durationMin: number) {
    await act(async () => this.services.clock.advanceTime(durationMin * 60_000));
  }

  async setLifecycleState(state: 'foreground' | 'background') {
    await act(async () => this.services.appLifecycle.setState(state));
  }
}

export async function launchApp({
  services = createTestServices(),
  onboarded = true,
  seed,
}: LaunchOptions = {}) {
  const seedRuntime = await createTestRuntime(services);
  if (onboarded) await seedRuntime.getStore(createSettingsStore).updateSettings({ onboarded });
  await seed?.(seedRuntime);
  await seedRuntime.repository.flush();
  seedRuntime.dispose();
  const app = new TestApp(services);
  await app.start();
  return app;
}
