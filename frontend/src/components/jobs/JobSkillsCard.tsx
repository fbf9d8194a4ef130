import { partitionSkills } from '@rolelight/domain';
import type { Job, SkillPartition } from '@rolelight/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMatchCandidate } from '../../data/jobs/matches';
import { spacing } from '../../theme';
import { Card } from '../ui/Card';
import { ChipRow } from '../ui/ChipRow';
import { DividedRows } from '../ui/DividedRows';
import { Row } from '../ui/Row';
import { SectionLabel } from '../ui/SectionLabel';
import { Stack } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface JobSkillsCardProps {
  job: Pick<Job, 'primarySkills' | 'secondarySkills'>;
  /** Makes each missing skill a button. */
  onAddSkill?: (skillName: string) => void;
}

/** The job's skills, marked "You have" or "Missing". Renders nothing for a job without skills. */
export function JobSkillsCard({ job, onAddSkill }: JobSkillsCardProps): ReactElement | null {
  const candidate = useMatchCandidate();
  const sections = [
    { title: 'Primary skills', ...partitionSkills(job.primarySkills, candidate) },
    { title: 'Secondary skills', ...partitionSkills(job.secondarySkills, candidate) },
  ].filter(({ heldNames, missingNames }) => heldNames.length + missingNames.length > 0);
  if (sections.length === 0) return null;

  return (
    <Card>
      <DividedRows>
        {sections.map((section) => (
          <SkillSection key={section.title} {...section} onAddSkill={onAddSkill} />
        ))}
      </DividedRows>
      {onAddSkill && sections.some(({ missingNames }) => missingNames.length > 0) && (
        <Text variant="caption" color="textMuted">
          Already have a missing skill? Tap it to add it.
        </Text>
      )}
    </Card>
  );
}

type SkillSectionProps = SkillPartition & Pick<JobSkillsCardProps, 'onAddSkill'> & { title: string };

function SkillSection({ title, heldNames, missingNames, onAddSkill }: SkillSectionProps): ReactElement {
  return (
    <Stack gap="xs">
      <SectionLabel>{title}</SectionLabel>
      {heldNames.length > 0 && (
        <SkillRow label="You have">
          {heldNames.map((name) => (
            <Row key={name} style={styles.tag}>
              <Tag label={name} icon="checkmark" aria-label={`You have ${name}`} />
            </Row>
          ))}
        </SkillRow>
      )}
      {missingNames.length > 0 && (
        <SkillRow label="Missing">
          {missingNames.map((name) => (
            <MissingSkill key={name} name={name} onAddSkill={onAddSkill} />
          ))}
        </SkillRow>
      )}
    </Stack>
  );
}

function MissingSkill({ name, onAddSkill }: Pick<JobSkillsCardProps, 'onAddSkill'> & { name: string }): ReactElement {
  return onAddSkill ? (
    <Touchable aria-label={`Add missing skill ${name}`} onPress={() => onAddSkill(name)} style={styles.tag}>
      <Tag label={name} tone="warning" icon="add" />
    </Touchable>
  ) : (
    <Row style={styles.tag}>
      <Tag label={name} tone="warning" aria-label={`Missing ${name}`} />
    </Row>
  );
}

/** The tags stand beside the label when they fit on its line, and otherwise under it. */
function SkillRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row wrap style={styles.skillRow}>
      <Text variant="caption" color="textMuted" style={styles.rowLabel}>
        {label}
      </Text>
      <Stack style={styles.tags}>
        <ChipRow>{children}</ChipRow>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  skillRow: { rowGap: spacing.none },
  rowLabel: { minWidth: 2 * spacing.xxxl, paddingVertical: spacing.xs },
  tags: { maxWidth: '100%' },
  tag: { justifyContent: 'center', maxWidth: '100%', paddingVertical: spacing.xs },
});
