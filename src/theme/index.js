export const colors = {
  primary: '#BF4A22',
  onPrimary: '#FFFFFF',
  navigation: '#0B1B2B',
  navigationPressed: '#1D3145',
  onNavigation: '#A9B6C4',
  background: '#F5F4F1',
  backgroundStrong: '#EAE8E3',
  surface: '#FFFFFF',
  text: '#15202B',
  textSecondary: '#5C6773',
  divider: '#E4E2DD',
  border: '#D5D2CB',
  selection: '#1565C0',
  selectionSurface: '#E3EEFB',
  error: '#C81E36',
  errorSurface: '#FDECEE',
  warning: '#8A5A00',
  warningSurface: '#FFF3D6',
  success: '#1E7A4C',
  successSurface: '#E4F3EA',
  wall: '#26333F',
  glass: '#DDEAF6',
  water: '#F5FAFD',
  outline: '#33414E',
  outlineLight: '#7C8792',
  black: '#000000',
};

/** Each name is both the file name (Android) and the PostScript name (iOS). */
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
};

export const typography = {
  title: {fontFamily: fonts.semiBold, fontSize: 28, lineHeight: 38},
  heading: {fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 26},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 22},
  label: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 21},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 18},
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28};

export const radii = {small: 8, medium: 12, large: 20, round: 999};

export const sizes = {
  control: 48,
  touchTarget: 44,
  icon: 20,
  header: 68,
  rail: 88,
  panel: 340,
  keyboardToolbar: 42,
};

export const shadows = {
  raised: {boxShadow: '0 1px 3px rgba(11, 27, 43, 0.14)'},
  floating: {boxShadow: '0 2px 14px rgba(11, 27, 43, 0.16)'},
};

export const opacities = {pressed: 0.65, disabled: 0.4};

export const MOTION_DURATION_MS = 200;

export const MAX_FONT_SCALE = 1.6;

/** Foreground and background keys of `colors`, for badges, notices and toasts. */
export const tones = {
  neutral: {color: 'text', surface: 'backgroundStrong'},
  info: {color: 'selection', surface: 'selectionSurface'},
  success: {color: 'success', surface: 'successSurface'},
  warning: {color: 'warning', surface: 'warningSurface'},
  error: {color: 'error', surface: 'errorSurface'},
};
