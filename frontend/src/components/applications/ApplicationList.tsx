import { groupApplications, type ApplicationGroup, type ApplicationProgress } from '@rolelight/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { CardList } from '../lists/CardList';
import type { ButtonAction } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Row';
import { TAB_LIST_PROPS } from '../ui/tabListProps';
import { ApplicationCard } from './ApplicationCard';

const GROUP_ORDER: ApplicationGroup[] = ['active', 'offers', 'closed'];

const TEXTS_BY_GROUP: Record<ApplicationGroup, { label: string; emptyTitle: string; emptyMessage: string }> = {
  active: {
    label: 'Active',
    emptyTitle: 'No active applications',
    emptyMessage: 'Tap Interested on a job to start a new one.',
  },
  offers: { label: 'Offers', emptyTitle: 'No offers yet', emptyMessage: 'Offers appear here after your interviews.' },
  closed: {
    label: 'Closed',
    emptyTitle: 'Nothing closed',
    emptyMessage: 'Rejected and withdrawn applications appear here.',
  },
};

interface ApplicationListProps {
  progressList: ApplicationProgress[];
  now: number;
  emptyAction: ButtonAction;
}

export function ApplicationList({ progressList, now, emptyAction }: ApplicationListProps): ReactElement {
  const groups = useMemo(() => groupApplications(progressList, now), [progressList, now]);
  const [selectedGroup, setSelectedGroup] = useState<ApplicationGroup>();
  const visibleGroup = selectedGroup ?? GROUP_ORDER.find((group) => groups[group].length > 0) ?? 'active';
  const { emptyTitle, emptyMessage } = TEXTS_BY_GROUP[visibleGroup];

  const groupTabs = (
    <Row {...TAB_LIST_PROPS} aria-label="Application groups" wrap>
      {GROUP_ORDER.map((group) => (
        <Chip
          key={group}
          role="tab"
          label={`${TEXTS_BY_GROUP[group].label} ${groups[group].length}`}
          selected={group === visibleGroup}
          onPress={() => setSelectedGroup(group)}
        />
      ))}
    </Row>
  );

  return (
    <CardList
      data={groups[visibleGroup]}
      keyExtractor={({ application }) => application.id}
      renderItem={({ item }) => <ApplicationCard progress={item} now={now} />}
      ListHeaderComponent={groupTabs}
      ListEmptyComponent={
        <EmptyState illustration="applications" title={emptyTitle} message={emptyMessage} action={emptyAction} />
      }
    />
  );
}
