export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {input: 12, button: 14, card: 16, sheet: 24, pill: 999};

export const sizes = {touchTarget: 48, control: 52, floatingButton: 56};

export const shadows = {
  card: '0 1px 2px rgba(15, 20, 28, 0.08)',
  floating: '0 6px 16px rgba(10, 30, 60, 0.3)',
};

export const MOTION_DURATION_MS = 200;
