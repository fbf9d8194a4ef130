import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../theme';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { useToast } from '../ui/ToastProvider';

interface ExportRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  /** Without it the row is disabled. */
  exportFile: (() => Promise<void>) | undefined;
}

export function ExportRow({ exportFile, ...rowProps }: ExportRowProps): ReactElement {
  const { colors } = useTheme();
  const { crashReporter } = useServices();
  const { showToast } = useToast();
  const { mutate: startExport, isPending } = useMutation({
    mutationFn: exportFile,
    onError() {
      // The native error is not attached because it quotes the file's path, which can contain the candidate's name.
      crashReporter.reportError(new Error(`export "${rowProps.title}" failed`));
      showToast({ tone: 'danger', message: "Couldn't create the file. Check your free storage and try again." });
    },
  });
  const isDisabled = isPending || !exportFile;
  return (
    <ListRow
      {...rowProps}
      trailing={isPending && <ActivityIndicator aria-label="Creating the file" color={colors.accent} />}
      accessoryIcon={isDisabled ? null : 'share-outline'}
      disabled={isDisabled}
      onPress={startExport}
    />
  );
}
