export type NumberError =
  'empty' | 'invalid' | 'negative' | 'notWhole' | 'ambiguous';

export type ParsedNumber =
  | { value: number; error?: undefined }
  | { value?: undefined; error: NumberError };

/** Zero in the Arabic-Indic, Persian, Devanagari, Bengali and Burmese digits of phone keypads. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];
/** Groups of three digits, or the Indian grouping (1,00,000), with one kind of separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])(?:\d{2,3}\1)*\d{3}$/;
const SINGLE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL = /^(.*)([.,])(\d*)$/;

function normalizeDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    start => codePoint >= start && codePoint <= start + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
}

function normalizeInput(input: string): string {
  return Array.from(input.normalize('NFKC'), normalizeDigit)
    .join('')
    .replace(/\u066B/g, '.')
    .replace(/[\s'\u2019\u066C]+/g, ' ')
    .trim();
}

function parseInteger(text: string): number | undefined {
  const isInteger = /^\d+$/.test(text) || GROUPED_INTEGER.test(text);
  return isInteger ? Number(text.replace(/\D/g, '')) : undefined;
}

function parseDecimal(text: string): number | undefined {
  const [, integerText = '', separator = '', fraction = ''] =
    DECIMAL.exec(text) ?? [];
  if (!/\d/.test(text) || separator === '' || integerText.includes(separator)) {
    return undefined;
  }
  const integer = parseInteger(integerText || '0');
  return integer === undefined ? undefined : Number(`${integer}.${fraction}`);
}

/**
 * Parses a non-negative number typed in any locale. "10,000" and "1.000" are whole numbers, and
 * "7,5" equals "7.5". With `allowsDecimals`, "1,500" has two readings and gives `ambiguous`.
 */
export function parseNumber(
  input: string,
  { allowsDecimals }: { allowsDecimals: boolean },
): ParsedNumber {
  const text = normalizeInput(input);
  if (text === '') {
    return { error: 'empty' };
  }
  if (/^[-\u2212]\s?[\d.,]/.test(text)) {
    return { error: 'negative' };
  }
  if (allowsDecimals && SINGLE_GROUP.test(text)) {
    return { error: 'ambiguous' };
  }
  const value = parseInteger(text) ?? parseDecimal(text);
  if (value === undefined) {
    return { error: 'invalid' };
  }
  return allowsDecimals || Number.isInteger(value)
    ? { value }
    : { error: 'notWhole' };
}
