export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const TV_SAFE_MARGIN = { horizontal: 48, vertical: 27 };
