import { selectionAsync } from 'expo-haptics';

export function playSelectionHaptic(): void {
  // A device without a vibrator rejects the call.
  selectionAsync().catch(() => {});
}
