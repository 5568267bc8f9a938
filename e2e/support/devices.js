export const DEVICES = {
  tv: { device: "tv", viewport: { width: 1920, height: 1080 } },
  tv720: { device: "tv", viewport: { width: 1280, height: 720 } },
  tv4k: { device: "tv", viewport: { width: 3840, height: 2160 } },
  portrait: { device: "phone", hasTouch: true, viewport: { width: 390, height: 844 } },
  landscape: { device: "phone", hasTouch: true, viewport: { width: 844, height: 390 } },
  smallPortrait: { device: "phone", hasTouch: true, viewport: { width: 360, height: 640 } },
  largeTextPortrait: {
    device: "phone",
    hasTouch: true,
    fontScale: 2,
    viewport: { width: 360, height: 640 },
  },
  largeTextLandscape: {
    device: "phone",
    hasTouch: true,
    fontScale: 2,
    viewport: { width: 640, height: 360 },
  },
  tabletLandscape: { device: "phone", hasTouch: true, viewport: { width: 1180, height: 820 } },
  tablet: { device: "phone", hasTouch: true, viewport: { width: 820, height: 1180 } },
};
