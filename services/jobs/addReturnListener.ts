import type { AppLifecycle } from '@/services/interfaces/AppLifecycle';

/** Calls `onReturn` when the app returns from the background. Returns a function that removes the listener. */
export function addReturnListener(appLifecycle: AppLifecycle, onReturn: () => void): () => void {
  let wasInBackground = false;
  return appLifecycle.addListener((state) => {
    if (state === 'background') wasInBackground = true;
    else if (wasInBackground) onReturn();
  });
}
