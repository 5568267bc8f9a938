/** Runs in the page. Returns the accessibility and layout faults of the top screen or dialog. */
export function auditScreen(isTV) {
  const MIN_TOUCH_TARGET = 48;
  const MIN_TV_FONT_SIZE = (14 * window.innerWidth) / 960;
  const LARGE_FONT_SIZE = isTV ? (24 * window.innerWidth) / 960 : 24;
  // The lightest point of the screen's gradient, which gives light text its lowest contrast.
  const GRADIENT_TOP = [10, 70, 82];

  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest("[aria-hidden=true]:has([data-focusable])");
  const findShown = (selector) => [...document.querySelectorAll(selector)].filter(isShown);
  const parseColor = (text) => text.match(/[\d.]+/g).map(Number);
  const blend = (below, [red, green, blue, alpha = 1]) =>
    [red, green, blue].map((channel, index) => channel * alpha + below[index] * (1 - alpha));

  function getBackground(element) {
    const phaseBackground = element.querySelector(":scope > [data-testid=phase-background]");
    if (phaseBackground) return parseColor(getComputedStyle(phaseBackground).backgroundColor);
    if (element.querySelector(":scope > [style*=linear-gradient]")) return GRADIENT_TOP;
    const below = element.parentElement ? getBackground(element.parentElement) : GRADIENT_TOP;
    return blend(below, parseColor(getComputedStyle(element).backgroundColor));
  }

  function getLuminance(color) {
    const [red, green, blue] = color.map((channel) => ((channel / 255 + 0.055) / 1.055) ** 2.4);
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function auditText(element) {
    const style = getComputedStyle(element);
    const fontSize = parseFloat(style.fontSize);
    const [dark, light] = [parseColor(style.color), getBackground(element)]
      .map(getLuminance)
      .sort((first, second) => first - second);
    const contrast = (light + 0.05) / (dark + 0.05);
    const isTruncated =
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + fontSize / 2;
    return [
      contrast < (fontSize >= LARGE_FONT_SIZE ? 3 : 4.5) && `contrast is ${contrast.toFixed(2)}`,
      isTV && fontSize < MIN_TV_FONT_SIZE - 0.1 && `font size is ${fontSize}`,
      isTruncated && "is truncated",
    ];
  }

  function auditControl(element) {
    const { width, height } = element.getBoundingClientRect();
    return [
      !element.role && "has no role",
      !element.ariaLabel && "has no label",
      element.role === "slider" && !element.ariaValueText && "has no value",
      !isTV && Math.min(width, height) < MIN_TOUCH_TARGET - 0.5 && `is ${width}x${height}`,
    ];
  }

  const describe = (element, faults) =>
    faults.filter(Boolean).map((fault) => `"${element.ariaLabel ?? element.textContent}" ${fault}`);
  const texts = findShown("[dir=auto]").filter((element) => /\w/.test(element.textContent));
  const hasHints = findShown("[data-testid=remote-hints]").length > 0;
  return [
    ...texts.flatMap((element) => describe(element, auditText(element))),
    ...findShown("[data-focusable]").flatMap((element) => describe(element, auditControl(element))),
    ...(!isTV && hasHints ? ["remote hints are shown on a phone"] : []),
  ];
}
