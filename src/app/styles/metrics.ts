import type { ViewStyle } from 'react-native';

export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;

/** Centres content in a readable column on tablets. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const satisfies ViewStyle;

/** Text in fixed bars follows the system size only this far, so that the bars leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;
