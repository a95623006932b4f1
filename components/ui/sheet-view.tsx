import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS, MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';

import { IconButton } from './icon-button';
import { Card, Column, Row } from './layout';
import { Text } from './text';
import { useDoubleTapGuard } from './use-double-tap-guard';

export const CLOSE_DURATION_MS = DURATIONS_MS.normal;

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { close } = useBottomSheet();
  const pressHandlers = useDoubleTapGuard(() => close());
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        {...pressHandlers}
      />
    </BottomSheetBackdrop>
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

interface SheetViewProps extends SheetProps {
  /** Slides the sheet out. It then takes no input and does not call `onClose`. */
  isClosing: boolean;
}

export function SheetView({ title, onClose, isClosing, children }: SheetViewProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const sideMargin = Math.max(0, (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose({ duration: CLOSE_DURATION_MS });
  }, [isClosing]);

  return (
    <Column
      aria-hidden={isClosing}
      collapsable={false}
      inset={0}
      pointerEvents="box-none"
      position="absolute"
    >
      <BottomSheet
        ref={sheetRef}
        // An accessible container would hide its children from VoiceOver.
        accessible={false}
        enablePanDownToClose
        topInset={insets.top}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        style={{ marginHorizontal: sideMargin }}
        onClose={isClosing ? undefined : onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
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
            {/* Covers the controls, so that none is pressed during the closing animation. */}
            {isClosing && <Column collapsable={false} inset={0} position="absolute" />}
          </Column>
        </BottomSheetScrollView>
      </BottomSheet>
    </Column>
  );
}
