const lightPalette = {
  background: '#F5F5FA',
  'card-background': '#FFFFFF',
  'control-background': '#ECEDF5',
  'selected-background': '#FFFFFF',
  'border-color': '#E2E3EE',
  'outline-color': '#85889F',
  color: '#15162B',
  'secondary-color': '#5F627A',
  'inverse-color': '#FFFFFF',
  project: '#5B3FDB',
  'project-tint': '#ECE8FD',
  obligation: '#066CB8',
  'obligation-tint': '#E0F1FD',
  monitor: '#04786A',
  'monitor-tint': '#DAF6EF',
  leisure: '#C21F6B',
  'leisure-tint': '#FDE6F0',
  success: '#13753A',
  'success-tint': '#DDF6E5',
  warning: '#875A00',
  'warning-tint': '#FEF2CC',
  danger: '#BE2330',
  'danger-tint': '#FDE6E7',
};

export type Palette = typeof lightPalette;

const darkPalette: Palette = {
  background: '#0E0F1E',
  'card-background': '#1A1B30',
  'control-background': '#262841',
  'selected-background': '#35385A',
  'border-color': '#2E3050',
  'outline-color': '#777AA0',
  color: '#EEEEF8',
  'secondary-color': '#A3A5C2',
  'inverse-color': '#0E0F1E',
  project: '#AC9EFF',
  'project-tint': '#2E2A5A',
  obligation: '#6CC2FF',
  'obligation-tint': '#16324D',
  monitor: '#52D6C8',
  'monitor-tint': '#13373A',
  leisure: '#FF8FBD',
  'leisure-tint': '#421E36',
  success: '#5BDD8B',
  'success-tint': '#163527',
  warning: '#F7C948',
  'warning-tint': '#3A3016',
  danger: '#FF8A8F',
  'danger-tint': '#431C26',
};

export const PALETTES = { light: lightPalette, dark: darkPalette };

export const GRADIENT_COLORS = ['#4338CA', '#7440E0'] as const;

/** The colours of content on the gradient, in both colour schemes. */
export const GRADIENT_CONTENT_COLORS = {
  color: '#FFFFFF',
  'secondary-color': '#E9E6FF',
  'outline-color': '#E9E6FF',
  'inverse-color': GRADIENT_COLORS[0],
  accent: '#FFFFFF',
  'accent-tint': '#FFFFFF24',
};

/** `card` extends only downwards, so the stacked segments of one card do not shade each other. */
export const SHADOWS = {
  card: '0px 7px 12px -7px rgba(14, 15, 30, 0.12)',
  control: '0px 1px 3px rgba(14, 15, 30, 0.12)',
  floating: '0px 8px 20px rgba(14, 15, 30, 0.24)',
  gradient: '0px 10px 20px -8px rgba(91, 63, 219, 0.45)',
};

export const BACKDROP_COLOR = 'rgba(5, 5, 15, 0.5)';
