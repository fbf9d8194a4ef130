// Named re-exports load their module on first use, whereas `export *` would load it when the app starts.
export { buildDataExport } from './export/dataExport';
export { buildDataExportFileName, buildResumeFileName } from './export/fileNames';
export { renderResumeHtml } from './export/resumeHtml';
export { RESUME_PAGE_MARGIN_PT } from './export/resumeStyles';
export { buildImportChanges, countSelectedItems, countSkillsAfterImport, getImportLimitError } from './import/changes';
export { ImportError } from './import/importedProfile';
export { IMPORT_SIZE_LIMITS_MB, parseImportFiles } from './import/importFiles';
export { parseJsonResume } from './import/jsonResume';
export { buildImportReview, isReviewEmpty } from './import/review';
export type { AccountRecords } from './export/dataExport';
export type { ImportedPreferences, ImportedProfile, ImportedSkill, ImportNotice } from './import/importedProfile';
export type { ImportFile } from './import/importFiles';
export type { BasicsChange, ImportReview, Selectable } from './import/review';
