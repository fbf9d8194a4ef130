import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../formatting/text';
import { radius, sizes, useIsTextLarge, useTheme, type Tone } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const MONOGRAM_TONES: Tone[] = ['info', 'warning', 'success', 'accent'];

function getMonogramTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return MONOGRAM_TONES[checksum % MONOGRAM_TONES.length] ?? 'accent';
}

/** The initial of an organisation, in a colour that is stable for its `name`. */
export function Monogram({ name }: { name: string }): ReactElement | null {
  const { colors } = useTheme();
  if (useIsTextLarge()) return null;

  const tone = getMonogramTone(name);
  const initial = getInitials(name, 1);
  return (
    <View aria-hidden style={[styles.monogram, { backgroundColor: colors[`${tone}Fill`] }]}>
      {initial ? (
        <Text variant="cardTitle" color={tone} allowFontScaling={false}>
          {initial}
        </Text>
      ) : (
        <Icon name="business-outline" color={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  monogram: {
    width: sizes.monogram,
    height: sizes.monogram,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.monogram,
  },
});
