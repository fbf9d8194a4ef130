import type { Application } from '@rolelight/domain';
import { useRef, useState, type ReactElement } from 'react';
import { getNoteKey } from '../../data/notes';
import { useIsEditPending } from '../../data/queue/useEditQueue';
import { FormSheet } from '../forms/FormSheet';
import type { FormHandle } from '../forms/useDraftForm';
import { PendingEditMark } from '../sync/PendingEditMark';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { NoteForm } from './NoteForm';

export function NoteCard({ application, text }: { application: Application; text: string }): ReactElement {
  const isEditPending = useIsEditPending(getNoteKey(application.id));
  const formRef = useRef<FormHandle>(null);
  const [isEditing, setIsEditing] = useState(false);
  const closeEditor = (): void => setIsEditing(false);

  return (
    <Card>
      <SectionLabel>Private notes</SectionLabel>
      {text ? <Text selectable>{text}</Text> : null}
      <IconText icon="lock-closed-outline" text="Only you can see your notes" />
      {isEditPending && <PendingEditMark />}
      <Button
        label={text ? 'Edit note' : 'Add a note'}
        variant="secondary"
        size="compact"
        onPress={() => setIsEditing(true)}
      />
      <FormSheet
        isVisible={isEditing}
        title="Private note"
        formRef={formRef}
        submitLabel="Save note"
        onClose={closeEditor}
      >
        <NoteForm ref={formRef} application={application} savedText={text} onSaved={closeEditor} />
      </FormSheet>
    </Card>
  );
}
