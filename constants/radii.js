export const RADII = { xs: 3, sm: 6, md: 12, lg: 16, xl: 24, pill: 999 };
