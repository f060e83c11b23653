import type { Status } from '../../entities/status';

export type TextTone = 'text' | 'secondary' | 'accent' | 'onAccent' | 'error' | 'warning';
/** `marker` is for shapes too small to hold a letter, where the quiet fills would not be visible. */
export type StatusColors = { fill: string; text: string; border: string; marker: string };

export type Palette = Record<TextTone, string> & {
  isDark: boolean;
  background: string;
  raised: string;
  line: string;
  backdrop: string;
  status: Record<Status, StatusColors>;
};

const createStatusColors = (fill: string, text: string, overrides?: Partial<StatusColors>): StatusColors => ({
  fill,
  text,
  border: fill,
  marker: fill,
  ...overrides,
});

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  background: '#FFFFFF',
  raised: '#F3F5F5',
  line: '#E2E6E6',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  text: '#15201F',
  secondary: '#5B6867',
  accent: '#00786F',
  onAccent: '#FFFFFF',
  error: '#B71F35',
  warning: '#8A5A00',
  status: {
    P: createStatusColors('#D5F2DF', '#0B5A2B', { marker: '#7FCB9C' }),
    A: createStatusColors('#C9293F', '#FFFFFF'),
    L: createStatusColors('#FFC53D', '#3F2A00'),
    E: createStatusColors('#2F62D9', '#FFFFFF'),
    Unmarked: createStatusColors('#FFFFFF', '#15201F', { border: '#CBD2D2', marker: '#D5DADA' }),
  },
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  background: '#1B1F1F',
  raised: '#272D2D',
  line: '#384040',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  text: '#F1F5F4',
  secondary: '#A3B0AE',
  accent: '#3CCFC2',
  onAccent: '#06302C',
  error: '#FF8C99',
  warning: '#F2B93B',
  status: {
    P: createStatusColors('#1E4A31', '#B5F0C9', { marker: '#3C8F5E' }),
    A: createStatusColors('#FF7585', '#3D0009'),
    L: createStatusColors('#F2B93B', '#352300'),
    E: createStatusColors('#8FB1FF', '#0A2055'),
    Unmarked: createStatusColors('#1B1F1F', '#F1F5F4', { border: '#4A5454', marker: '#4A5454' }),
  },
};
