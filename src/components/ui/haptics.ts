import * as Haptics from 'expo-haptics';
import { logError } from '../../domain/failures';

export function signalSuccess(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(logError);
}

export function signalImpact(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(logError);
}
