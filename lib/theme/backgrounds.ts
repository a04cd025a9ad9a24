/** Three opaque colours for each scheme. Every blend of them keeps foreground and muted text at 4.5:1. */
export type Gradient = Record<'light' | 'dark', readonly [string, string, string]>;

export interface Background {
  /** The value of `Settings.backgroundAnim`. */
  id: string;
  name: string;
  description: string;
  /** One gradient, or one for each zone; index 0 also serves a missing heart rate. */
  gradients: readonly Gradient[];
}

export const BACKGROUNDS: readonly Background[] = [
  {
    id: 'aurora',
    name: 'Aurora',
    description: 'Drifting violet, blue and green',
    gradients: [{ light: ['#EBDBFF', '#C2E8FF', '#A8F5DC'], dark: ['#44188A', '#0C3270', '#033E37'] }],
  },
  {
    id: 'sunrise',
    name: 'Sunrise',
    description: 'A warm glow of rose and amber',
    gradients: [{ light: ['#FFD6E8', '#FFDDB8', '#FDEB8F'], dark: ['#4F1463', '#6B0F35', '#592903'] }],
  },
  {
    id: 'zone',
    name: 'Heart-rate zone',
    description: 'Takes the colour of your zone',
    gradients: [
      { light: ['#E7DEFC', '#F6F3FF', '#E2E2F5'], dark: ['#33275C', '#17132B', '#282547'] },
      { light: ['#DAE2EE', '#F1F5F9', '#DDE3EA'], dark: ['#2A374B', '#141B27', '#283240'] },
      { light: ['#BCE8FF', '#E0F4FF', '#CFE4FF'], dark: ['#063A5A', '#071F36', '#0F336B'] },
      { light: ['#A5F3BF', '#DCFCE7', '#C9F2A0'], dark: ['#073F1E', '#062213', '#053D30'] },
      { light: ['#FDE18A', '#FEF3C7', '#FFDDB0'], dark: ['#4D3002', '#2B1903', '#582905'] },
      { light: ['#FFDADA', '#FFEDEA', '#FFD9E3'], dark: ['#6C1414', '#380B0E', '#6A0F2C'] },
    ],
  },
];

/** Undefined for null, and for an id that this version does not know. */
export function findBackground(id: string | null): Background | undefined {
  return BACKGROUNDS.find((background) => background.id === id);
}

export function selectGradient({ gradients }: Background, zoneIndex: number): Gradient {
  return gradients[zoneIndex] ?? gradients[0];
}
