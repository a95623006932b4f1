import { Portal, usePortal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useBackButton } from '@/hooks/use-back-button';
import { useRuntime } from '@/hooks/use-runtime';

import { CLOSE_DURATION_MS, SheetView, type SheetProps } from './sheet-view';

/** A bottom sheet above the tab bar. It is open while it is mounted and its screen is focused. */
export function Sheet(props: SheetProps): ReactElement | null {
  return useIsFocused() ? <OpenSheet {...props} /> : null;
}

function OpenSheet(props: SheetProps): ReactElement {
  const { overlay } = useRuntime();
  const { updatePortal } = usePortal();
  const portalName = useId();

  useBackButton(props.onClose);
  useEffect(() => {
    Keyboard.dismiss();
    return overlay.registerOpenSheet();
  }, [overlay]);

  /** The portal's content outlives this component by the closing animation. */
  function animateClose(removePortal: () => void): void {
    updatePortal(portalName, <SheetView key={portalName} {...props} isClosing />);
    // BottomSheet reports no end of the animation if it is closed before its first layout.
    setTimeout(removePortal, CLOSE_DURATION_MS);
  }

  return (
    <Portal name={portalName} handleOnUnmount={animateClose}>
      <SheetView key={portalName} {...props} isClosing={false} />
    </Portal>
  );
}
