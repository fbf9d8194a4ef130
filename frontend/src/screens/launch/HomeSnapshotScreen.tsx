import { Fragment, memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { JobCard } from '../../components/jobs/list/JobCard';
import { ExploreLinks, getExploreLinksIndex } from '../../components/jobs/search/ExploreLinks';
import { JobFilterChips } from '../../components/jobs/search/JobFilterChips';
import { JobSearchField } from '../../components/jobs/search/JobSearchField';
import { ScreenHeader } from '../../components/ui/screen/ScreenHeader';
import { Stack } from '../../components/ui/Stack';
import type { HomeSnapshot } from '../../data/launch/homeSnapshot';
import { TabList } from '../../navigation/TabList';
import type { RootRoute } from '../../navigation/types';
import { createThemedStyles, spacing } from '../../theme';
import { buildHomeHeader } from '../jobs/buildHomeHeader';

// Lower bounds, so that the cards fill the screen. The bars are the header, the filter chips and the tabs.
const MIN_BARS_HEIGHT = 260;
const MIN_CARD_HEIGHT = 150;

interface HomeSnapshotScreenProps {
  snapshot: HomeSnapshot;
  onRequestRoute: (route: RootRoute) => void;
}

function ignoreInput(): void {}

/** Home's own components without its data layer. Controls that open a screen work; the others ignore input. */
export const HomeSnapshotScreen = memo(function HomeSnapshotScreen(props: HomeSnapshotScreenProps): ReactElement {
  const { snapshot, onRequestRoute } = props;
  const styles = useStyles();
  const visibleCardCount = Math.ceil((useWindowDimensions().height - MIN_BARS_HEIGHT) / MIN_CARD_HEIGHT);
  const { subtitle, filters, preferredModes, cards } = snapshot;
  const headerProps = buildHomeHeader({
    subtitle,
    searchField: <JobSearchField readOnly value="" onChangeText={ignoreInput} onFocus={ignoreInput} />,
    onOpenSavedJobs: () => onRequestRoute({ name: 'SavedJobs', params: undefined }),
  });

  return (
    <View testID="home-snapshot" style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <JobFilterChips
        filters={filters}
        preferredModes={preferredModes}
        onChange={ignoreInput}
        onOpenSheet={ignoreInput}
      />
      <Stack flex={1} style={styles.cards}>
        {cards.slice(0, visibleCardCount).map((card, index) => (
          <Fragment key={card.job.id}>
            {' '}
            <JobCard
              {...card}
              getCurrentTime={Date.now}
              onOpen={(jobId) => onRequestRoute({ name: 'JobDetail', params: { jobId } })}
              onToggleSaved={ignoreInput}
            />
            {index === getExploreLinksIndex(cards.length) && (
              <ExploreLinks
                onOpenAllJobs={() => onRequestRoute({ name: 'AllJobs', params: undefined })}
                onOpenSkillInsights={() => onRequestRoute({ name: 'SkillInsights', params: undefined })}
              />
            )}
          </Fragment>
        ))}
      </Stack>
      <TabList selectedName="Home" onSelect={(screen) => onRequestRoute({ name: 'Tabs', params: { screen } })} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  cards: { overflow: 'hidden', paddingHorizontal: spacing.lg },
}));
