export const RADII = { xs: 3, sm: 6, lg: 16, xl: 24, pill: 999 };
