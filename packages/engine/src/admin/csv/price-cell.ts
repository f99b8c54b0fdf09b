import { CellError } from './cell-text';

type DecimalSeparator = '.' | ',';

/** Symbols that several currencies share, such as $ and ¥, are checked against the row's currency instead. */
const CURRENCY_BY_SYMBOL = new Map([
  ['€', 'EUR'],
  ['£', 'GBP'],
  ['₹', 'INR'],
  ['₩', 'KRW'],
  ['US$', 'USD'],
  ['R$', 'BRL'],
]);
const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));

const MAX_PRICE_LENGTH = 40;
const PRICE_PATTERN = /^([\p{L}\p{Sc}]{0,3}) ?([\d.,][\d.,'’ ]*?(?:e[+-]?\d+)?) ?([\p{L}\p{Sc}]{0,3})$/iu;

/** Digits with optional groups, the last of three digits, then optional decimals and an exponent. */
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,'’ ]\d{2,3})*[,'’ ]\d{3})(?:\.(\d+))?(e[+-]?\d+)?$/i,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,(\d+))?(e[+-]?\d+)?$/i,
};

function parseNumber(text: string, decimalSeparator: DecimalSeparator): number | null {
  const match = NUMBER_PATTERNS[decimalSeparator].exec(text);
  if (match === null) return null;
  const [, integerPart = '', fractionPart = '0', exponent = ''] = match;
  const integerDigits = integerPart.replace(/\D/g, '');
  // Exponent notation never groups digits.
  if (exponent !== '' && integerDigits !== integerPart) return null;
  return Number(`0${integerDigits}.${fractionPart}${exponent}`);
}

function findCurrency(text: string): string | undefined {
  const code = text.normalize('NFKC').toUpperCase();
  return CURRENCY_CODES.has(code) ? code : CURRENCY_BY_SYMBOL.get(code);
}

export function parseCurrency(cell: string): string {
  const currency = findCurrency(cell.replace(/\.$/, ''));
  if (currency === undefined) throw new CellError(cell, 'isn’t a currency code such as USD or EUR.');
  return currency;
}

const CURRENCIES_BY_SHARED_SYMBOL = new Map([
  ['$', ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'TWD', 'MXN', 'ARS', 'CLP', 'COP']],
  ['¥', ['JPY', 'CNY']],
  ['kr', ['SEK', 'NOK', 'DKK', 'ISK']],
]);

interface Price {
  price: number;
  /** Absent when the cell has no symbol or code. */
  currency?: string;
}

/** Reads a price such as "12.50", "1.299,00 €" or "$12". `currency` decides what a shared symbol means. */
export function parsePrice(cell: string, currency: string, decimalSeparator: DecimalSeparator | null): Price {
  const match = cell.length > MAX_PRICE_LENGTH ? null : PRICE_PATTERN.exec(cell.normalize('NFKC'));
  const example = `12${decimalSeparator ?? '.'}50`;
  if (match === null) throw new CellError(cell, `isn’t a price such as ${example}.`);
  const [, prefix = '', digits = '', suffix = ''] = match;

  const separators: DecimalSeparator[] = decimalSeparator === null ? ['.', ','] : [decimalSeparator];
  const [price, otherPrice] = new Set(
    separators.flatMap((separator) => parseNumber(digits, separator) ?? []),
  );
  if (price === undefined) throw new CellError(cell, `isn’t a price such as ${example}.`);
  if (otherPrice !== undefined) {
    throw new CellError(cell, `could mean ${price} or ${otherPrice}. Choose the file’s decimal mark.`);
  }

  const symbol = suffix || prefix;
  if (symbol === '') return { price };
  if (CURRENCIES_BY_SHARED_SYMBOL.get(symbol)?.includes(currency)) return { price, currency };
  const symbolCurrency = findCurrency(symbol);
  if (symbolCurrency === undefined) {
    throw new CellError(cell, `isn’t in ${currency}. Write its currency’s code, such as 12 CAD.`);
  }
  return { price, currency: symbolCurrency };
}
