import type { Education, Experience } from '@rolelight/domain';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { describeEntry } from '../../formatting/profile';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { Monogram } from '../ui/Monogram';
import { Text } from '../ui/Text';
import { PendingChangeTag } from './PendingChangeTag';

const DESCRIPTION_LINE_COUNT = 3;

interface EntryListProps {
  entries: (Experience | Education)[];
  onSelect?: (entryId: string) => void;
}

/** The rows of a Card that lists roles or education. */
export function EntryList({ entries, onSelect }: EntryListProps): ReactElement[] {
  return entries.map((entry, index) => (
    <Fragment key={entry.id}>
      {index > 0 && <Divider />}
      <ListRow
        {...describeEntry(entry)}
        leading={<Monogram name={'company' in entry ? entry.company : entry.institution} />}
        onPress={onSelect && (() => onSelect(entry.id))}
      />
      {'description' in entry && entry.description !== '' && (
        <Text variant="caption" color="textMuted" numberOfLines={DESCRIPTION_LINE_COUNT}>
          {entry.description}
        </Text>
      )}
      <PendingChangeTag keys={[entry.id]} />
    </Fragment>
  ));
}
