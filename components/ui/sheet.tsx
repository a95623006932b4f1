import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { useBackButton } from '@/hooks/use-back-button';
import { useRuntime } from '@/hooks/use-runtime';

import { IconButton } from './icon-button';
import { Card, Column, Row } from './layout';
import { Text } from './text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet above the tab bar. It is open while it is mounted and its screen is focused. */
export function Sheet(props: SheetProps): ReactElement | null {
  const isFocused = useIsFocused();
  if (!isFocused) return null;
  return (
    <Portal>
      <OpenSheet {...props} />
    </Portal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

// The library's own background and handle tell a screen reader that they are adjustable, but have no action.
function Background(): ReactElement {
  return (
    <Card
      backgroundColor="$background"
      borderBottomWidth={0}
      borderRadius={0}
      borderTopLeftRadius="$lg"
      borderTopRightRadius="$lg"
      inset={0}
      pointerEvents="none"
      position="absolute"
    />
  );
}

function Handle(): ReactElement {
  return (
    <Column
      alignSelf="center"
      backgroundColor="$outline"
      borderRadius="$round"
      height={4}
      marginVertical="$sm"
      width={36}
    />
  );
}

function OpenSheet({ title, onClose, children }: SheetProps): ReactElement {
  const { overlay } = useRuntime();
  const sideMargin = Math.max(0, (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2);
  const insets = useSafeAreaInsets();

  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    return overlay.registerOpenSheet();
  }, [overlay]);

  return (
    <BottomSheet
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      enablePanDownToClose
      topInset={insets.top}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: sideMargin }}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <Column
          role="dialog"
          aria-label={title}
          gap="$md"
          paddingBottom={insets.bottom + SPACING.lg}
          paddingHorizontal="$lg"
        >
          <Row>
            <Text variant="title" role="heading" flex={1}>
              {title}
            </Text>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
