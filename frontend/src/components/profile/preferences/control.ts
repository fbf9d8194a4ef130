import type { Preferences, PreferencesFormValues } from '@rolelight/domain';
import type { Control } from 'react-hook-form';

export type PreferencesControl = Control<PreferencesFormValues, unknown, Preferences>;
