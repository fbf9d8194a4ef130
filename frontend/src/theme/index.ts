export * from './colors';
export * from './iconCodePoints';
export * from './metrics';
export * from './typography';
export * from './useIsTextLarge';
export * from './useTheme';
