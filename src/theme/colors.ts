import type { ChildColorName } from '../../domain/family/child';
import type { ProgramKind } from '../../domain/schedule/session';
import { palette } from './palette';

export const colors = {
  text: palette.gray800,
  textMuted: palette.gray600,
  placeholder: palette.gray500,
  onBrand: palette.white,
  /** Readable as text and under white text. `accent` is too light for either. */
  brand: palette.pinkInk,
  accent: palette.pink,
  brandWash: palette.petal,
  surface: palette.white,
  surfaceTint: palette.blush,
  field: palette.gray50,
  fill: palette.gray100,
  border: palette.gray200,
  control: palette.gray400,
  success: palette.greenInk,
  warning: palette.amberInk,
  danger: palette.redInk,
  star: '#D9930D',
  scrim: `${palette.gray800}80`,
} as const;

/** `ink` has a contrast of at least 4.5 on `wash` and on white. `accent` only decorates. */
export interface ColorSet {
  ink: string;
  wash: string;
  accent: string;
}

export const tones = {
  neutral: { ink: palette.gray600, wash: palette.gray100, accent: palette.gray400 },
  brand: { ink: palette.pinkInk, wash: palette.petal, accent: palette.pink },
  info: { ink: palette.blueInk, wash: palette.blueLight, accent: palette.blue },
  success: { ink: palette.greenInk, wash: palette.greenLight, accent: palette.green },
  warning: { ink: palette.amberInk, wash: palette.yellowLight, accent: palette.yellow },
  danger: { ink: palette.redInk, wash: palette.redLight, accent: palette.redInk },
} satisfies Record<string, ColorSet>;

export type Tone = keyof typeof tones;

export const programColors: Record<ProgramKind, ColorSet> = {
  play: tones.info,
  music: { ...tones.warning, wash: palette.cream },
  art: { ...tones.brand, wash: '#FDEDF2' },
};

export const childColorSets: Record<ChildColorName, ColorSet> = {
  coral: { accent: '#FF8A8A', wash: '#FFEDED', ink: '#B23434' },
  peach: { accent: '#FFB87A', wash: '#FFF2E6', ink: '#9A4A08' },
  gold: { accent: '#E6A832', wash: '#FCF3DF', ink: '#805600' },
  mint: { accent: '#5CC9A7', wash: '#E6F7F1', ink: '#0B6E50' },
  sky: { accent: '#5BB5E0', wash: '#E6F4FB', ink: '#17638A' },
  violet: { accent: '#A87CC9', wash: '#F3ECF8', ink: '#6F3F96' },
  rose: { accent: '#E87AAD', wash: '#FCECF3', ink: '#A82C66' },
  teal: { accent: '#4DB6B6', wash: '#E4F5F5', ink: '#116A6A' },
};

/** `x` and `y` are the end point, as fractions of the box; every gradient starts at its top left. */
export interface GradientSpec {
  x: number;
  y: number;
  stops: readonly (readonly [offset: number, color: string])[];
}

export const gradients = {
  backdrop: {
    x: 0.5,
    y: 1,
    stops: [
      [0, palette.white],
      [0.3, palette.blush],
      [0.6, palette.petal],
      [1, palette.sky],
    ],
  },
  button: {
    x: 1,
    y: 0,
    stops: [
      [0, palette.pinkBright],
      [1, palette.pinkInk],
    ],
  },
} satisfies Record<string, GradientSpec>;

export const shadows = {
  card: { boxShadow: `0 2px 4px ${palette.gray800}1A` },
  floating: { boxShadow: `0 4px 12px ${palette.gray800}2E` },
  glow: { boxShadow: `0 6px 14px ${palette.pink}59` },
} as const;
