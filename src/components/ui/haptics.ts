import { selectionAsync } from 'expo-haptics';

/** Plays the selection tick. A device without a haptic engine stays silent. */
export function playSelectionHaptic() {
  selectionAsync().catch(() => undefined);
}
