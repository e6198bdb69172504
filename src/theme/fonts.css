/* A browser fetches an extended file only when the page shows a character in its range. */

@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url(/fonts/JetBrainsMono-Regular-latin.woff2) format('woff2');
  font-display: swap;
  unicode-range: U+0000-00FF, U+2000-206F, U+20AC, U+2122, U+2190-2193, U+2212;
}

@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url(/fonts/JetBrainsMono-Regular-extended.woff2) format('woff2');
  font-display: swap;
  unicode-range: U+0100-1FFF, U+2070-20AB, U+20AD-2121, U+2123-218F, U+2194-2211, U+2213-1FFFF;
}

@font-face {
  font-family: 'JetBrainsMono-Medium';
  src: url(/fonts/JetBrainsMono-Medium-latin.woff2) format('woff2');
  font-display: swap;
  unicode-range: U+0000-00FF, U+2000-206F, U+20AC, U+2122, U+2190-2193, U+2212;
}

@font-face {
  font-family: 'JetBrainsMono-Medium';
  src: url(/fonts/JetBrainsMono-Medium-extended.woff2) format('woff2');
  font-display: swap;
  unicode-range: U+0100-1FFF, U+2070-20AB, U+20AD-2121, U+2123-218F, U+2194-2211, U+2213-1FFFF;
}
