import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, sizes, spacing } from '../../../theme';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { ToastOptions } from './toastStore';

interface ToastMessageProps extends ToastOptions {
  onDismiss: () => void;
}

export function ToastMessage({ message, tone = 'neutral', action, onDismiss }: ToastMessageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.toast, tone === 'danger' && styles.danger]}>
      <Row accessible role="alert" aria-label={message} flex={1} style={styles.message}>
        {tone !== 'neutral' && <Icon name={tone === 'danger' ? 'alert-circle' : 'checkmark-circle'} color="onToast" />}
        <Text variant="fieldLabel" color="onToast">
          {message}
        </Text>
      </Row>
      {action && (
        <Touchable
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="bodyStrong" color="toastAction">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.toast,
  },
  danger: { backgroundColor: colors.toastDanger },
  message: { paddingVertical: spacing.md },
  action: { alignItems: 'center', justifyContent: 'center' },
}));
