import { buildDataExport, buildDataExportFileName } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useAccountRecords } from '../../data/accountRecords';
import { useProfileFields } from '../../data/profile';
import { useToast } from '../ui/ToastProvider';
import { ExportRow } from './ExportRow';

export function DownloadDataRow(): ReactElement {
  const { documents, getCurrentTime } = useServices();
  const { showToast } = useToast();
  const profile = useProfileFields();
  const records = useAccountRecords();

  async function exportData(): Promise<void> {
    if (!records) {
      showToast({ message: "Some of your data hasn't loaded yet. Check your connection and try again." });
      return;
    }
    const now = getCurrentTime();
    await documents.shareJson(buildDataExportFileName(now), buildDataExport(profile, records, now));
  }

  return (
    <ExportRow
      icon="download-outline"
      title="Download my data"
      subtitle="Profile, salary, applications, notes, interviews and feedback"
      exportFile={exportData}
    />
  );
}
