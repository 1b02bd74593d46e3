import { ImpactFeedbackStyle, impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A device with no motor refuses, and the screen tells the same news anyway.
const ignore = (): undefined => undefined;

export function successHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignore);
}

export function tapHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(ignore);
}
