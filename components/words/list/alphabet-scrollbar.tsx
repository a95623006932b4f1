import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { playSelectionHaptic } from '@/services/haptics/haptics';
import { ALPHABET, OTHER_INITIAL } from '@/shared/words/letter-index';

import { ScrollbarLetter } from './scrollbar-letter';

/** Below this height, as with the keyboard open, only the selected and every second letter is drawn. */
const MIN_FULL_HEIGHT = ALPHABET.length * 11;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AlphabetScrollbarProps {
  /** The letters that have words, from A to Z. The others are greyed. */
  availableLetters: string[];
  currentLetter: string;
  onSelect: (letter: string) => void;
}

export function AlphabetScrollbar({
  availableLetters,
  currentLetter,
  onSelect,
}: AlphabetScrollbarProps): ReactElement {
  const [height, setHeight] = useState(MIN_FULL_HEIGHT);
  const [touchedLetter, setTouchedLetter] = useState<string>();

  const letters = availableLetters.includes(OTHER_INITIAL)
    ? [...ALPHABET, OTHER_INITIAL]
    : ALPHABET;
  const selectedLetter = touchedLetter ?? currentLetter;

  function isLetterDrawn(index: number): boolean {
    const distance = Math.abs(index - letters.indexOf(selectedLetter));
    return height >= MIN_FULL_HEIGHT || distance === 0 || (distance > 1 && index % 2 === 0);
  }

  function selectLetterAt({ y }: { y: number }): void {
    const letter = letters[Math.floor((y / height) * letters.length)];
    if (!letter || letter === touchedLetter || !availableLetters.includes(letter)) return;
    setTouchedLetter(letter);
    playSelectionHaptic();
    onSelect(letter);
  }

  function selectAdjacentLetter({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const letter = availableLetters[availableLetters.indexOf(currentLetter) + step];
    if (letter) onSelect(letter);
  }

  const gesture = Gesture.Pan()
    .withTestId('alphabet-pan')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(selectLetterAt)
    .onUpdate(selectLetterAt)
    .onFinalize(() => setTouchedLetter(undefined));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS gives the adjustable trait to this role, and not to role="slider".
        accessibilityRole="adjustable"
        aria-label="Jump to letter"
        aria-valuetext={currentLetter}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        style={styles.scrollbar}
        onAccessibilityAction={selectAdjacentLetter}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      >
        {letters.map((letter, index) => (
          <ScrollbarLetter
            key={letter}
            letter={isLetterDrawn(index) ? letter : ''}
            isAvailable={availableLetters.includes(letter)}
            isCurrent={letter === selectedLetter}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrollbar: {
    alignItems: 'flex-end',
    bottom: SPACING.xs,
    paddingRight: SPACING.md,
    position: 'absolute',
    right: 0,
    top: SPACING.xxs,
    width: MIN_TOUCH_TARGET,
  },
});
