body {
  background: #06232a;
  user-select: none;
}

/* The app draws its own focus outline, and a device has no desktop scrollbars. */
* {
  outline: none;
  scrollbar-width: none;
}
