import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

export interface Haptics {
  playTick: () => void;
  playSuccess: () => void;
}

export function createHaptics(): Haptics {
  return {
    playTick: () => void selectionAsync(),
    playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  };
}
