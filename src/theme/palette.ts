const fills = {
  blue: '#1976d2',
  onFill: '#ffffff',
  greenFill: '#2b7530',
  redFill: '#c62828',
  greyFill: '#616161',
  orange: '#ff9800',
  onOrange: '#333333',
  barOut: '#f44336',
  outline: '#8a8a8a',
  viewer: '#000000',
  shadow: 'rgba(0, 0, 0, 0.06)',
};

/** Every text colour has a contrast of at least 4.5 on every surface of its theme. */
export const LIGHT = {
  ...fills,
  page: '#f5f5f5',
  card: '#ffffff',
  sheet: '#ffffff',
  field: '#f5f5f5',
  hairline: '#e0e0e0',
  selected: '#e3f2fd',
  notice: '#fff3e0',
  body: '#333333',
  muted: '#616161',
  placeholder: '#6b6b6b',
  link: '#1565c0',
  good: '#2b7530',
  bad: '#c62828',
  caution: '#a84f00',
  barIn: '#43a047',
  slices: ['#ff6384', '#36a2eb', '#4bc0c0', '#9966ff', '#ff9f40', '#8ac249', '#edbf33'],
};
export type Palette = typeof LIGHT;

export const DARK: Palette = {
  ...fills,
  page: '#121212',
  card: '#1e1e1e',
  sheet: '#2c2c2c',
  field: '#383838',
  hairline: '#383838',
  selected: '#16324a',
  notice: '#3d2c12',
  body: '#e0e0e0',
  muted: '#b0b0b0',
  placeholder: '#a8a8a8',
  link: '#64b5f6',
  good: '#81c784',
  bad: '#ff8a80',
  caution: '#ffb74d',
  barIn: '#4caf50',
  slices: ['#ff7094', '#46b2fb', '#5bd0d0', '#a976ff', '#ffaf50', '#9ad259', '#fdc743'],
};

/** The colours that text and icons may take. `good` is money in or done; `bad` is money out or an error. */
// prettier-ignore
export const TONES = ['body', 'muted', 'placeholder', 'link', 'good', 'bad', 'caution', 'onFill'] as const;
export type Tone = (typeof TONES)[number];
