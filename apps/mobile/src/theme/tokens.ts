export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32 };

export const radius = { small: 8, button: 13, panel: 16, card: 24, pill: 999 };

export const fontSize = { xs: 12, sm: 14, md: 16, lg: 18, xl: 20, xxl: 24, title: 32, hero: 44 };

export const fontFamily = {
  medium: 'Nunito_500Medium',
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
};

/** Panels and buttons have a thicker bottom edge instead of a shadow. */
export const borderWidth = { side: 2, bottom: 4 };

export const MIN_TOUCH_SIZE = 44;
