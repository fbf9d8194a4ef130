import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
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

  // The sheet's window is outside the navigator, so it would cover a screen that a notification or a link opens.
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (!isVisible) return undefined;
    return navigation?.addListener('blur', () => onClose());
  }, [isVisible, navigation, onClose]);

  if (!visibleProps) return null;
  return (
    <SheetWindow title={visibleProps.title} onRequestClose={() => onClose()}>
      <SheetPanel {...visibleProps} isVisible={isVisible} />
    </SheetWindow>
  );
}
