import type { ReactElement } from 'react';
import { useEditQueue, useEditQueueState } from '../../data/queue/useEditQueue';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';

/** Shows the oldest refused edit until the candidate dismisses it. */
export function RefusalBanner(): ReactElement | null {
  const queue = useEditQueue();
  const edit = useEditQueueState(({ refusedEdits }) => refusedEdits.find(({ refusalNotice }) => refusalNotice));
  if (!edit?.refusalNotice) return null;

  const { title, reason } = edit.refusalNotice;
  return (
    <Banner
      variant="strip"
      tone="danger"
      title={title}
      message={edit.draft ? `${reason} What you typed is still in the form.` : reason}
      trailing={
        <IconButton
          icon="close"
          label="Dismiss"
          size="md"
          color="danger"
          onPress={() => queue.dismissRefusal(edit.id)}
        />
      }
    />
  );
}
