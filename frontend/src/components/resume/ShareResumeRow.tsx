import { buildResumeFileName, renderResumeHtml } from '@rolelight/domain';
import type { ProfileFields } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { ExportRow } from './ExportRow';

export function ShareResumeRow({ profile }: { profile: ProfileFields }): ReactElement {
  const { documents } = useServices();
  return (
    <ExportRow
      icon="document-text-outline"
      title="Share as PDF"
      subtitle="Your resume, without your salary"
      exportFile={() => documents.sharePdf(buildResumeFileName(profile.fullName), renderResumeHtml(profile))}
    />
  );
}
