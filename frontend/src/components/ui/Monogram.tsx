import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getInitials } from '../../formatting/text';
import { radius, sizes, useTheme, type Tone } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const MONOGRAM_TONES: Tone[] = ['info', 'warning', 'success', 'accent'];
/** Above this font scale, the title beside the monogram needs its width to fit a word on a line. */
const MAX_VISIBLE_FONT_SCALE = 1.5;

function getMonogramTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return MONOGRAM_TONES[checksum % MONOGRAM_TONES.length] ?? 'accent';
}

/** The initial of an organisation, in a colour that is stable for its `name`. */
export function Monogram({ name }: { name: string }): ReactElement | null {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  if (fontScale > MAX_VISIBLE_FONT_SCALE) return null;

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
