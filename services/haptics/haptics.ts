import * as Haptics from 'expo-haptics';

export function playPressHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}
