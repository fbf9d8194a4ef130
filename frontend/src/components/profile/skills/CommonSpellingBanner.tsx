import type { SkillFields, SkillFormValues } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useCommonSkillSpelling } from '../../../data/jobs/suggestions';
import { formatCount } from '../../../formatting/text';
import { Banner } from '../../ui/Banner';

interface CommonSpellingBannerProps {
  control: Control<SkillFormValues, unknown, SkillFields>;
  onAccept: (name: string) => void;
}

/** The score does not ignore spaces or punctuation, so this offers the spelling that most open jobs use. */
export function CommonSpellingBanner({ control, onAccept }: CommonSpellingBannerProps): ReactElement | null {
  const spelling = useCommonSkillSpelling(useWatch({ control, name: 'name' }));
  if (!spelling) return null;
  return (
    <Banner
      tone="accent"
      message={`It's spelled "${spelling.name}" in ${formatCount(spelling.jobCount, 'open job')}. Only the same spelling counts as a match.`}
      action={{ label: `Use "${spelling.name}"`, onPress: () => onAccept(spelling.name) }}
    />
  );
}
