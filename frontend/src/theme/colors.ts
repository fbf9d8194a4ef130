/** The colours of the mark. They are the same in both schemes. */
export const brandColors = {
  purple: '#9333EA',
  pink: '#EFABFF',
  beam: '#F6CDFF',
  orange: '#FF773D',
  white: '#FFFFFF',
};

export const lightColors = {
  background: '#FAF7FE',
  surface: '#FFFFFF',
  text: '#1A1A1A',
  textMuted: '#5F6573',
  border: '#E9D5FF',
  inputBorder: '#9585AD',
  header: brandColors.purple,
  headerRule: brandColors.pink,
  headerInset: '#7629BB',
  headerTrack: '#B370F0',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#FAF5FF',
  progress: brandColors.purple,
  onProgress: '#FFFFFF',
  action: brandColors.orange,
  onAction: '#1A1A1A',
  destructive: '#DC2626',
  onDestructive: '#FFFFFF',
  accent: '#7E22CE',
  accentFill: '#F3E8FF',
  success: '#166534',
  successFill: '#DCFCE7',
  warning: '#9A3412',
  warningFill: '#FFF1E8',
  danger: '#B91C1C',
  dangerFill: '#FEE2E2',
  info: '#1D4ED8',
  infoFill: '#DBEAFE',
  neutral: '#5F6573',
  neutralFill: '#F1F0F5',
  illustrationFill: '#FFFFFF',
  illustrationBorder: '#E9D5FF',
  toast: '#2B2644',
  toastDanger: '#7F1D1D',
  onToast: '#F5F3FA',
  toastAction: brandColors.pink,
  backdrop: '#14112699',
};

export type ColorRole = keyof typeof lightColors;
export type Colors = Record<ColorRole, string>;

export const darkColors: Colors = {
  ...lightColors,
  background: '#141126',
  surface: '#1F1A36',
  text: '#F5F3FA',
  textMuted: '#ABA5BF',
  border: '#352C55',
  inputBorder: '#7C719E',
  header: '#581C87',
  headerInset: '#43156A',
  headerTrack: '#8A60AB',
  progress: '#C084FC',
  onProgress: '#141126',
  accent: '#D8B4FE',
  accentFill: '#37235C',
  success: '#86EFAC',
  successFill: '#14342A',
  warning: '#FDBA8C',
  warningFill: '#402418',
  danger: '#FCA5A5',
  dangerFill: '#451C24',
  info: '#93C5FD',
  infoFill: '#1B2B52',
  neutral: '#ABA5BF',
  neutralFill: '#2B2644',
  illustrationFill: '#463D68',
  illustrationBorder: '#5B5083',
  toast: '#463D68',
  backdrop: '#05030DB3',
};

/** Video surfaces and the interview room are dark in both schemes, and take their other colours from `darkColors`. */
export const roomColors = {
  stage: '#2B2644',
  silhouette: '#463D68',
  panel: '#141126',
  text: '#F5F3FA',
  control: '#353244',
  controlActive: '#FFFFFF',
  leave: '#DC2626',
  selfView: '#37235C',
  selfViewBorder: brandColors.pink,
};

/** Each tone is a text colour role and has a matching `${tone}Fill` role. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';
