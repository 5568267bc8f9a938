body {
  background: #06232a;
  user-select: none;
}

/* The app draws its own focus outline, and a device has no desktop scrollbars. */
* {
  outline: none;
  scrollbar-width: none;
}

/*
 * A native stack keeps the layout of covered screens. The web stack removes it, and FlashList then
 * measures every item as empty and mounts them all.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* Browser tests count a transparent element as visible. */
[data-testid="phase-layer"][aria-hidden="true"] {
  visibility: hidden;
}

/* The browser's gesture handler blocks touch scrolling in a whole drag list; a device's does not. */
[style*="touch-action: none"] {
  touch-action: pan-y !important;
}

[data-testid="drag-handle"] {
  touch-action: none;
}
