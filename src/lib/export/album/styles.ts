import { printColors } from '@/theme/printPalette';

const { paper, tint, rule, ink, mutedInk, accent, star } = printColors;

// System fonts only: the album has to open offline, in any script.
const SERIF = `'Iowan Old Style', 'Palatino Linotype', Palatino, Charter, Georgia, serif`;
const MONO = `'JetBrains Mono', ui-monospace, Menlo, Consolas, monospace`;

export const ALBUM_STYLES = `
* { box-sizing: border-box; }
html { background: ${tint}; color: ${ink}; font: 17px/1.55 ${SERIF}; print-color-adjust: exact; }
body { max-width: 50rem; min-height: 100vh; margin: 0 auto; padding: 1px clamp(20px, 7vw, 4rem) 4rem; background: ${paper}; overflow-wrap: anywhere; }
h1, h2, h3, p, ul, ol, dl, dd, figure, blockquote { margin: 0; font-weight: normal; }
h1, h3, p, li, dt, dd { unicode-bidi: plaintext; }
a { color: ${accent}; }
img, video { display: block; width: 100%; height: auto; border-radius: 3px; background: ${tint}; }
/* Generated content shows only on an image that failed to load. */
img { position: relative; overflow: hidden; }
img::after { content: 'This picture is not in this folder'; position: absolute; inset: 0; display: grid; place-items: center; padding: 1rem; text-align: center; background: ${tint}; }
.label, dt, figcaption, img::after { color: ${mutedInk}; font: 0.72rem/1.7 ${MONO}; }

.cover { display: flex; flex-direction: column; align-items: center; justify-content: center; gap: 1rem; padding: 4rem 0 3rem; text-align: center; }
.cover img { aspect-ratio: 4 / 3; object-fit: cover; margin-bottom: 2rem; }
.cover svg { width: 3rem; margin-top: 1.5rem; color: ${accent}; }
h1 { font-size: clamp(2.2rem, 8vw, 3.6rem); line-height: 1.15; }
.subtitle { font-size: 1.2rem; font-style: italic; }
.links { display: grid; grid-template-columns: repeat(auto-fit, 6.4rem); justify-content: center; text-align: center; padding: 0.5rem 0; border-top: 1px solid ${rule}; }
.links a { padding: 0.7rem 0; text-decoration: none; }

h2 { margin-top: 3rem; padding-bottom: 0.4rem; border-bottom: 2px solid ${accent}; color: ${accent}; font-size: 1.9rem; }
h3 { font-size: 1.25rem; }
article { padding: 1.5rem 0; }
article + article { border-top: 1px solid ${rule}; }
article > * + * { margin-top: 0.75rem; }
article header { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; gap: 0 1rem; }
.row a { display: block; font-size: 1.25rem; }
.row { padding: 0.75rem 0; border-bottom: 1px solid ${rule}; }

/* Widths follow the aspect ratios, so the pictures of a row share one height uncropped. */
.pictures { display: flex; gap: 0.4rem; max-width: calc(var(--ratio) * var(--row-height, 30rem)); }
.pictures + .pictures { margin-top: 0.4rem; }
.pictures figure { flex: calc(var(--ratio) * 100) 1 0; min-width: 0; }
.note > * + * { margin-top: 0.6rem; }
.note > .label + * { margin-top: 0; }
blockquote { padding-inline-start: 1rem; border-inline-start: 2px solid ${rule}; font-style: italic; }
dl { display: grid; grid-template-columns: min(9rem, 35%) 1fr; align-items: baseline; gap: 1rem; }
dl + dl { margin-top: 0.25rem; }
dd, .post p { white-space: pre-line; }
.stars { color: ${star}; letter-spacing: 0.1em; }
.tags { color: ${accent}; }
.conversation { padding: 0.7rem 1rem; border-radius: 3px; background: ${tint}; font-size: 0.92rem; }
.conversation > * + *, .chat .post { margin-top: 0.5rem; }
.chat h2 { margin-top: 2rem; border-bottom: 1px solid ${rule}; font-size: 1.25rem; }
.post img { width: auto; min-width: 6rem; max-width: 100%; height: 14rem; object-fit: contain; object-position: left; background: none; }

@page { margin: 18mm 20mm 20mm; @bottom-center { content: counter(page); color: ${mutedInk}; font: 8pt ${MONO}; } }
@page :first { @bottom-center { content: none; } }
@media print {
  html { --row-height: 85mm; background: none; font-size: 10.5pt; line-height: 1.45; }
  body { max-width: none; min-height: 0; padding: 0; }
  .links { display: none; }
  a { color: inherit; text-decoration: none; }
  .cover { height: 98vh; padding: 0; break-after: page; }
  h2, h3, article header { break-after: avoid; }
  article, .pictures, .post, .row { break-inside: avoid; }
  h2 { margin-top: 1rem; }
  article { display: flow-root; padding: 1rem 0; }
  article + article { border: none; }
  article > * + * { margin-top: 0.5rem; }
  /* Text runs beside a single picture, so that a page holds two or three moments. */
  .pictures:has(figure:only-child) { float: left; clear: left; width: 55%; margin-right: 1.25rem; }
  .note, .conversation { display: flow-root; }
  video { display: none; }
}
@media screen { .print-only { display: none; } }
`;
