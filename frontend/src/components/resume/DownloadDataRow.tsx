import { buildDataExport, buildDataExportFileName } from '@rolelight/domain';
import type { AccountRecords } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useAccountRecords } from '../../data/accountRecords';
import { useProfileFields } from '../../data/profile';
import { ExportRow } from './ExportRow';

export function DownloadDataRow(): ReactElement {
  const { documents, getCurrentTime } = useServices();
  const profile = useProfileFields();
  const records = useAccountRecords();

  function exportData(loadedRecords: AccountRecords): Promise<void> {
    const now = getCurrentTime();
    return documents.shareJson(buildDataExportFileName(now), buildDataExport(profile, loadedRecords, now));
  }

  return (
    <ExportRow
      icon="download-outline"
      title="Download my data"
      subtitle={records ? 'Everything in one JSON file' : 'Available once your data has loaded'}
      exportFile={records && (() => exportData(records))}
    />
  );
}
