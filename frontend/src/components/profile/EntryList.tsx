import type { Education, Experience } from '@rolelight/domain';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { describeEntry } from '../../formatting/profile';
import { DividedRows } from '../ui/DividedRows';
import { ListRow } from '../ui/ListRow';
import { Monogram } from '../ui/Monogram';
import { Text } from '../ui/Text';
import { PendingProfileMark } from './PendingProfileMark';

const DESCRIPTION_LINE_COUNT = 3;

interface EntryListProps {
  entries: (Experience | Education)[];
  onSelect?: (entryId: string) => void;
}

/** The rows of a Card that lists roles or education. */
export function EntryList({ entries, onSelect }: EntryListProps): ReactElement {
  return (
    <DividedRows>
      {entries.map((entry) => (
        <Fragment key={entry.id}>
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
          <PendingProfileMark keys={[entry.id]} />
        </Fragment>
      ))}
    </DividedRows>
  );
}
