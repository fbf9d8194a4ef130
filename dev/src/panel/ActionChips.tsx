import { Banner } from '@rolelight/frontend/src/components/ui/Banner';
import { Chip } from '@rolelight/frontend/src/components/ui/Chip';
import { Row } from '@rolelight/frontend/src/components/ui/Row';
import { useToast } from '@rolelight/frontend/src/components/ui/ToastProvider';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { PanelAction } from './types';

export function ActionChips({ actions }: { actions: PanelAction[] }): ReactElement {
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (action: PanelAction) => action.run(),
    onSuccess: (_result, { label }) => showToast({ message: `Done: ${label}` }),
    onSettled: () => queryClient.invalidateQueries(),
  });
  return (
    <>
      <Row wrap style={{ rowGap: 0 }}>
        {actions.map((action) => (
          <Chip key={action.label} label={action.label} disabled={isPending} onPress={() => mutate(action)} />
        ))}
      </Row>
      {error && <Banner tone="danger" message={error.message} />}
    </>
  );
}
