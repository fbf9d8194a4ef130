import { useEffect } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { useBuildCardContent } from '../../data/jobs/cardContent';
import { HOME_SNAPSHOT_KEY, type HomeSnapshot } from '../../data/launch/homeSnapshot';
import { useProfileFields } from '../../data/profile';
import { formatResultCount, type JobSearch } from '../jobs/search/useJobSearch';

/** More cards than fit on one screen. */
const STORED_CARD_COUNT = 8;

/** Keeps the stored snapshot equal to the top of `search`. A list without results has no snapshot. */
export function HomeSnapshotWriter({ search }: { search: JobSearch }): null {
  const { storage } = useAccount();
  const { preferredWorkModes } = useProfileFields();
  const buildCardContent = useBuildCardContent();

  useEffect(() => {
    // A launch restores the filters, but not the search text.
    if (search.searchText !== '') return;
    const snapshot: HomeSnapshot = {
      subtitle: formatResultCount(search, 'match', 'matches'),
      filters: search.filters,
      preferredModes: preferredWorkModes,
      // A launch starts a new visit, in which these jobs are no longer new.
      cards: search.results
        .slice(0, STORED_CARD_COUNT)
        .map((result) => ({ ...buildCardContent(result), isNew: false })),
    };
    void storage.write(HOME_SNAPSHOT_KEY, snapshot.cards.length > 0 ? snapshot : null);
  }, [storage, search, preferredWorkModes, buildCardContent]);

  return null;
}
