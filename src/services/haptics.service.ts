import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function triggerHaptic(): void {
  // Rejects on hardware without a vibration motor, which is no failure of the action.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
