export const PALETTES = {
  teal: { dark: '#0b6b66', accent: '#3fd0bd', light: '#d9f3ef' },
  navy: { dark: '#1c2f66', accent: '#f5b83d', light: '#e1e7f7' },
  blue: { dark: '#1f56c9', accent: '#6cc4ff', light: '#dfedfd' },
  violet: { dark: '#55319c', accent: '#c79bff', light: '#ede4fb' },
  berry: { dark: '#9b1f55', accent: '#ff93b3', light: '#fce3ec' },
  coral: { dark: '#c8412b', accent: '#ffb08a', light: '#fde6dd' },
  ochre: { dark: '#8f5410', accent: '#f7bd45', light: '#fcefd3' },
  green: { dark: '#24663a', accent: '#93d460', light: '#e3f3dc' },
  slate: { dark: '#26343f', accent: '#ff8552', light: '#e4eaee' },
};

export type PaletteName = keyof typeof PALETTES;
