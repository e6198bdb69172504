/** The code points of the digit zero in the scripts that phone keyboards type digits in. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0,
];

const ASCII_BY_SYMBOL: Record<string, string> = {
  '\u066b': '.',
  '\u066c': ' ',
  '\u060c': ',',
  '\u2212': '-',
  '\u2019': ' ',
  "'": ' ',
};

function convertToAscii(character: string): string {
  const codePoint = character.codePointAt(0) ?? 0;
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? (ASCII_BY_SYMBOL[character] ?? character) : String(codePoint - zero);
}

/** Parses `text` with `decimalSeparator`. The other separator, or a space, may group digits. */
function parseWithSeparator(text: string, decimalSeparator: string): number | null {
  const [signedInteger = '', fraction = '', ...extraParts] = text.split(decimalSeparator);
  const integer = signedInteger.replace(/^(\+|-) ?/, '');
  // Groups of two before the last group of three are the Indian convention.
  const isValidInteger =
    /^\d*$/.test(integer) || /^[1-9]\d{0,2}([., ]\d{2,3})*[., ]\d{3}$/.test(integer);
  if (extraParts.length > 0 || !isValidInteger || !/^\d*$/.test(fraction)) return null;
  if (integer === '' && fraction === '') return null;
  const magnitude = Number(`${integer.replace(/\D/g, '')}.${fraction}`);
  return signedInteger.startsWith('-') && magnitude > 0 ? -magnitude : magnitude;
}

/**
 * Parses a typed number, or returns null. Both `3,4` and `3.4` are 3.4 everywhere. Text that is
 * valid both ways, such as `1,234`, is read with the locale's `decimalSeparator`.
 */
export function parseDecimal(text: string, decimalSeparator: string): number | null {
  const asciiText = [...text.normalize('NFKC').trim()].map(convertToAscii).join('');
  const [preferred, alternative] = decimalSeparator === ',' ? [',', '.'] : ['.', ','];
  return parseWithSeparator(asciiText, preferred) ?? parseWithSeparator(asciiText, alternative);
}

/** The inverse of `parseDecimal`, without grouping or an exponent. */
export function formatDecimalInput(value: number, decimalSeparator: string): string {
  const text = value.toLocaleString('en-US', { useGrouping: false, maximumFractionDigits: 20 });
  return decimalSeparator === ',' ? text.replace('.', ',') : text;
}

export function sumNumbers(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
