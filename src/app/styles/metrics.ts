import type { ViewStyle } from 'react-native';

export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;

/** Centres content in a readable column on tablets. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const satisfies ViewStyle;
