import { partitionSkills } from '@rolelight/domain';
import type { JobSummary, MatchCandidate } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { IconText } from '../../ui/IconText';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';

const MAX_TAG_COUNT = 4;

/** The first primary skills of `job`, held ones first. */
export function JobCardSkills({ job, candidate }: { job: JobSummary; candidate: MatchCandidate }): ReactElement {
  const { heldNames, missingNames } = partitionSkills(job.primarySkills, candidate);
  const skillNames = [...heldNames, ...missingNames];
  if (skillNames.length === 0) return <IconText icon="information-circle-outline" text="No required skills listed" />;

  return (
    <>
      <Row wrap gap="xs">
        {/* Index keys let FlashList reuse these views when it recycles the card. */}
        {skillNames
          .slice(0, MAX_TAG_COUNT)
          .map((name, index) =>
            index < heldNames.length ? (
              <Tag key={index} label={name} icon="checkmark" numberOfLines={1} />
            ) : (
              <Tag key={index} label={name} tone="neutral" numberOfLines={1} />
            ),
          )}
        {skillNames.length > MAX_TAG_COUNT && <Tag label={`+${skillNames.length - MAX_TAG_COUNT}`} tone="neutral" />}
      </Row>
      {heldNames.length === 0 && (
        <IconText icon="information-circle-outline" color="warning" text="You have none of the required skills" />
      )}
    </>
  );
}
