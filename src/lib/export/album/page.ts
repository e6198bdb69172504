import { escapeHtml } from '@/lib/domain/markdown';
import { LOGO_SHAPES, LOGO_VIEW_BOX_SIZE } from '@/theme/logoShapes';
import { ALBUM_STYLES } from './styles';

/** A second defence after escaping: the page may load only local media and its own styles. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src 'self' file:; media-src 'self' file:; style-src 'unsafe-inline'";

interface Cover {
  title: string;
  subtitle: string;
  captions: string[];
  imagePath?: string;
}

function renderLogo(): string {
  const paths = LOGO_SHAPES.map(
    ({ d, fill, strokeWidth }) =>
      `<path d="${d}" fill="${fill === 'none' ? fill : 'currentColor'}" stroke-width="${strokeWidth}"/>`,
  );
  return `<svg role="img" aria-label="Heartwood" viewBox="0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}" stroke="currentColor" stroke-linecap="round">${paths.join('')}</svg>`;
}

/** Isolates `text`, so that a right-to-left name does not reorder the text around it. */
export function renderInlineText(text: string): string {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}

export function renderLabel(parts: string[]): string {
  return `<p class="label">${parts.map(renderInlineText).join(' · ')}</p>`;
}

/** A whole HTML document. `cover` holds plain text, and `body` holds HTML. */
export function* renderPage(
  { title, subtitle, captions, imagePath }: Cover,
  body: Iterable<string>,
): Generator<string> {
  yield `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${ALBUM_STYLES}</style>
</head>
<body>
<header class="cover">
${imagePath ? `<img src="${imagePath}" alt="Cover">` : ''}
<h1>${escapeHtml(title)}</h1>
<p class="subtitle">${escapeHtml(subtitle)}</p>
${renderLabel(captions)}
${renderLogo()}
</header>
<main>
`;
  yield* body;
  yield '</main>\n</body>\n</html>\n';
}
