import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getInitials } from '../../../formatting/text';
import { createThemedStyles, radius } from '../../../theme';
import { Text } from '../../ui/Text';

const AVATAR_SIZE = 64;
const RING_WIDTH = 3;

export function ProfileAvatar({ fullName }: { fullName: string }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="heading" color="headerInset" allowFontScaling={false}>
        {getInitials(fullName)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: RING_WIDTH,
    borderColor: colors.headerRule,
    backgroundColor: colors.onHeader,
  },
}));
