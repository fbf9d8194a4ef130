import { Icon } from '@rolelight/frontend/src/components/ui/Icon';
import { Touchable } from '@rolelight/frontend/src/components/ui/Touchable';
import { createThemedStyles, radius, sizes, spacing } from '@rolelight/frontend/src/theme';
import type { ReactElement } from 'react';

/** As narrow as the screens' side margin, so that it covers none of the app's controls. */
export function PanelHandle({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label="Open dev panel" onPress={onPress} style={styles.handle}>
      <Icon name="construct" size="xs" color="info" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: {
    position: 'absolute',
    top: '50%',
    right: 0,
    minWidth: spacing.lg,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.tag,
    borderBottomLeftRadius: radius.tag,
    backgroundColor: colors.infoFill,
  },
}));
