import type { ProfileFields, SetupStep } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useDrafts } from '../../data/drafts';
import { useSalary } from '../../data/salary';
import type { FormProps } from '../forms/useDraftForm';
import { IntroVideoSection } from '../introVideo/IntroVideoSection';
import { QueryStateView } from '../ui/QueryStateView';
import { BasicsForm } from './basics/BasicsForm';
import { EducationEditor } from './education/EducationEditor';
import { ExperienceEditor } from './experience/ExperienceEditor';
import { PreferencesForm } from './preferences/PreferencesForm';
import { SkillsEditor } from './skills/SkillsEditor';

interface SectionEditorProps extends FormProps {
  section: SetupStep;
  profile: ProfileFields;
}

/** The body of a wizard step and of the matching edit screen. A form waits for its draft, which it reads on mount. */
export function SectionEditor({ section, profile, ...formProps }: SectionEditorProps): ReactElement {
  const draftsQuery = useDrafts();
  const salaryQuery = useSalary();
  switch (section) {
    case 'basics':
      return (
        <QueryStateView queries={[draftsQuery]} errorTitle="Couldn't load your details">
          {() => <BasicsForm {...formProps} profile={profile} />}
        </QueryStateView>
      );
    case 'skills':
      return (
        <QueryStateView queries={[draftsQuery]} errorTitle="Couldn't load your skills">
          {() => <SkillsEditor profile={profile} />}
        </QueryStateView>
      );
    case 'experience':
      return (
        <QueryStateView queries={[draftsQuery]} errorTitle="Couldn't load your experience">
          {() => <ExperienceEditor profile={profile} />}
        </QueryStateView>
      );
    case 'education':
      return (
        <QueryStateView queries={[draftsQuery]} errorTitle="Couldn't load your education">
          {() => <EducationEditor profile={profile} />}
        </QueryStateView>
      );
    case 'preferences':
      return (
        <QueryStateView queries={[salaryQuery, draftsQuery]} errorTitle="Couldn't load your salary">
          {(salary) => <PreferencesForm {...formProps} profile={profile} salary={salary} />}
        </QueryStateView>
      );
    case 'introVideo':
      return <IntroVideoSection />;
  }
}
