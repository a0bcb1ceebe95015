const fixedColors = {
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#E5EFFB',
  headerControl: 'rgba(255, 255, 255, 0.12)',
  headerAccent: '#FFC857',
  onHeaderAccent: '#3D2A00',
  onCover: '#FFFFFF',
  coverSpine: 'rgba(0, 0, 0, 0.22)',
  coverCrease: 'rgba(255, 255, 255, 0.22)',
};

const lightColors = {
  ...fixedColors,
  background: '#F4F6FA',
  card: '#FFFFFF',
  text: '#18212F',
  textSecondary: '#5A6577',
  divider: '#E1E6EE',
  inputBorder: '#7F8A9B',
  primary: '#1565C0',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E5EFFB',
  accent: '#8A5200',
  accentContainer: '#FFF2D9',
  error: '#C62828',
  onError: '#FFFFFF',
  errorContainer: '#FDECEC',
  header: '#1565C0',
  headerGradientStart: '#0D3C7A',
  snackbar: '#18212F',
  onSnackbar: '#FFFFFF',
  snackbarAction: '#8AB9F5',
  backdrop: 'rgba(15, 20, 28, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...fixedColors,
  background: '#0F141C',
  card: '#1A212D',
  text: '#E8ECF3',
  textSecondary: '#9DA9BB',
  divider: '#2A3443',
  inputBorder: '#6B778A',
  primary: '#8AB9F5',
  onPrimary: '#0B2545',
  primaryContainer: '#1B2F4A',
  accent: '#F7C566',
  accentContainer: '#33290F',
  error: '#FF8A80',
  onError: '#3B0906',
  errorContainer: '#3A1D1F',
  header: '#123F78',
  headerGradientStart: '#0A1E3C',
  snackbar: '#E8ECF3',
  onSnackbar: '#18212F',
  snackbarAction: '#1565C0',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const palettes = {light: lightColors, dark: darkColors};

export const coverColors = [
  '#7A3045',
  '#2C6650',
  '#A2501F',
  '#3B4A8C',
  '#1F6577',
  '#5D4488',
];

interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

/** Color pairs of tinted elements such as badges, notices and icon circles. */
export const tones = {
  neutral: {foreground: 'textSecondary', background: 'background'},
  primary: {foreground: 'primary', background: 'primaryContainer'},
  accent: {foreground: 'accent', background: 'accentContainer'},
  error: {foreground: 'error', background: 'errorContainer'},
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof tones;
