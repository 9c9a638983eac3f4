import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function lightHaptic(): void {
  // A device with no vibration motor rejects.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
