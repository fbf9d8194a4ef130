import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { JobCard } from '../../components/jobs/list/JobCard';
import { ExploreLinks, getExploreLinksIndex } from '../../components/jobs/search/ExploreLinks';
import { JobFilterChips } from '../../components/jobs/search/JobFilterChips';
import { JobSearchField } from '../../components/jobs/search/JobSearchField';
import { VisibleItems } from '../../components/launch/VisibleItems';
import { ScreenHeader } from '../../components/ui/screen/ScreenHeader';
import type { HomeSnapshot } from '../../data/launch/homeSnapshot';
import { TabList } from '../../navigation/TabList';
import type { RootRoute } from '../../navigation/types';
import { createThemedStyles, spacing } from '../../theme';
import { buildHomeHeader } from '../jobs/buildHomeHeader';

interface HomeSnapshotScreenProps {
  snapshot: HomeSnapshot;
  onRequestRoute: (route: RootRoute) => void;
}

function ignoreInput(): void {}

/** Home's own components without its data layer. Controls that open a screen work; the others ignore input. */
export const HomeSnapshotScreen = memo(function HomeSnapshotScreen(props: HomeSnapshotScreenProps): ReactElement {
  const { snapshot, onRequestRoute } = props;
  const styles = useStyles();
  const { subtitle, filters, preferredModes, cards } = snapshot;
  const headerProps = buildHomeHeader({
    subtitle,
    searchField: <JobSearchField readOnly value="" onChangeText={ignoreInput} onFocus={ignoreInput} />,
    onOpenSavedJobs: () => onRequestRoute({ name: 'SavedJobs', params: undefined }),
  });
  const listItems = cards.map((card) => (
    <JobCard
      key={card.job.id}
      {...card}
      getCurrentTime={Date.now}
      onOpen={(jobId) => onRequestRoute({ name: 'JobDetail', params: { jobId } })}
      onToggleSaved={ignoreInput}
    />
  ));
  const exploreLinks = (
    <ExploreLinks
      key="exploreLinks"
      onOpenAllJobs={() => onRequestRoute({ name: 'AllJobs', params: undefined })}
      onOpenSkillInsights={() => onRequestRoute({ name: 'SkillInsights', params: undefined })}
    />
  );
  listItems.splice(getExploreLinksIndex(cards.length) + 1, 0, exploreLinks);

  return (
    <View testID="home-snapshot" style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <JobFilterChips
        filters={filters}
        preferredModes={preferredModes}
        onChange={ignoreInput}
        onOpenSheet={ignoreInput}
      />
      <View style={styles.list}>
        <VisibleItems items={listItems} />
      </View>
      <TabList selectedName="Home" onSelect={(screen) => onRequestRoute({ name: 'Tabs', params: { screen } })} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  list: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.lg },
}));
