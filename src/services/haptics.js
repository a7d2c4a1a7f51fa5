import * as Haptics from 'expo-haptics';

const haptics = {
  playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  playSelection: () => Haptics.selectionAsync(),
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  playError: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export default haptics;
