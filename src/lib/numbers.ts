import { memoize } from 'es-toolkit';

type FractionDigitCount = 0 | 1;

/** Constructing an Intl formatter is slow on Hermes, so each one is built once. */
const getNumberFormats = memoize((locale: string) => ({
  0: new Intl.NumberFormat(locale, { maximumFractionDigits: 0 }),
  1: new Intl.NumberFormat(locale, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
}));

export function formatDecimal(
  value: number,
  fractionDigitCount: FractionDigitCount,
  locale: string,
): string {
  return getNumberFormats(locale)[fractionDigitCount].format(value);
}

export function formatCount(count: number, locale: string): string {
  return formatDecimal(count, 0, locale);
}

/** Uses decimal units, as the storage settings of iOS and Android do. */
export function formatByteCount(byteCount: number, locale: string): string {
  if (byteCount < 1_000) return `${formatCount(byteCount, locale)} B`;
  const kilobytes = Math.round(byteCount / 1_000);
  if (kilobytes < 1_000) return `${formatCount(kilobytes, locale)} kB`;
  const megabytes = Math.round(byteCount / 100_000) / 10;
  if (megabytes < 1_000) return `${formatDecimal(megabytes, 1, locale)} MB`;
  return `${formatDecimal(megabytes / 1_000, 1, locale)} GB`;
}
