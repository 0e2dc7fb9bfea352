/* Until the script has run and the theme takes over, the empty page follows the system. */
:root {
  color-scheme: light dark;
}
