import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle, LifecycleState } from '@/services/interfaces/AppLifecycle';

function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'background' ? 'background' : 'foreground';
}

export const deviceAppLifecycle: AppLifecycle = {
  getState: () => toLifecycleState(AppState.currentState),
  addListener(listener) {
    let lastState = toLifecycleState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (status) => {
      const state = toLifecycleState(status);
      if (state === lastState) return;
      lastState = state;
      listener(state);
    });
    return () => subscription.remove();
  },
};
