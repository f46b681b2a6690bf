/** The iOS `inactive` state counts as `foreground`. */
export type LifecycleState = 'foreground' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  /** Returns a function that removes the listener. */
  addListener(listener: (state: LifecycleState) => void): () => void;
}
