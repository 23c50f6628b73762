import { ImpactFeedbackStyle, impactAsync, NotificationFeedbackType, notificationAsync } from 'expo-haptics';

// A device with no motor refuses, and the scan counts all the same.
const ignore = (): void => undefined;

/** A barcode was read. */
export const tick = (): void => void impactAsync(ImpactFeedbackStyle.Medium).catch(ignore);

/** It was not added: look at the screen when you have a moment. */
export const buzz = (): void => void notificationAsync(NotificationFeedbackType.Warning).catch(ignore);
