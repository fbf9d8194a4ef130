import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalMediaState, VideoRoom } from '../../services/room/types';
import { borderWidths, darkColors, darkTheme, radius, roomColors, spacing, ThemeContext } from '../../theme';
import { Row } from '../ui/Row';
import { MediaButtons } from './MediaButtons';
import { SelfVideo } from './SelfVideo';

const MIN_VIDEO_HEIGHT = 160;

interface DevicePreviewProps {
  room: VideoRoom;
  localMedia: LocalMediaState;
}

/** The self-view with its controls. It takes the height that its siblings leave. */
export function DevicePreview({ room, localMedia }: DevicePreviewProps): ReactElement {
  return (
    <ThemeContext value={darkTheme}>
      <View style={styles.card}>
        <SelfVideo localMedia={localMedia} style={styles.video} />
        <Row gap="none" style={styles.controls}>
          <MediaButtons room={room} localMedia={localMedia} />
        </Row>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: borderWidths.regular,
    borderColor: darkColors.border,
    backgroundColor: roomColors.panel,
  },
  video: { flexGrow: 1, minHeight: MIN_VIDEO_HEIGHT },
  controls: { paddingVertical: spacing.md, paddingHorizontal: spacing.xxl },
});
