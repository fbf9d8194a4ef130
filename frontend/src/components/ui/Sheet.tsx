import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { motionDurationsMs } from '../../theme';
import { SheetPanel, type SheetProps } from './sheet/SheetPanel';
import { SheetWindow } from './sheet/SheetWindow';

/** A bottom sheet. Its children are mounted only while it is on screen. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isVisible, onClose } = props;
  // The exit animation shows the last visible content, since callers clear their state when they close the sheet.
  const [visibleProps, setVisibleProps] = useState<SheetProps | null>(null);
  if (isVisible && visibleProps !== props) setVisibleProps(props);
  const isClosing = !isVisible && visibleProps !== null;

  // Otherwise the keyboard stays open for an input that the sheet covers, or for one that leaves with the sheet.
  useLayoutEffect(() => {
    if ((isVisible || isClosing) && KeyboardController.isVisible()) Keyboard.dismiss();
  }, [isVisible, isClosing]);

  useEffect(() => {
    if (!isClosing) return undefined;
    const timeoutId = setTimeout(() => setVisibleProps(null), motionDurationsMs.exit);
    return () => clearTimeout(timeoutId);
  }, [isClosing]);

  if (!visibleProps) return null;
  return (
    <SheetWindow title={visibleProps.title} onRequestClose={() => onClose()}>
      <SheetPanel {...visibleProps} isVisible={isVisible} />
    </SheetWindow>
  );
}
