import type { PromotionFields } from '../../../../domain/promotions/promotion';
import { type MappedRow, readLine, readText, readValue } from '../columns/mappedRow';
import { parsePromotionCategory, readCategory } from '../values/categories';
import { readPeriod } from '../values/dateValues';
import { parseBoolean } from '../values/scalarValues';

/** A workbook stores the cell "-20 %" as the number -0.2. */
function readDiscountText(row: MappedRow): string | undefined {
  const text = readLine(row, 'discountText');
  return text && /^-?0\.\d+$/.test(text) ? `${Number((Number(text) * 100).toFixed(2))} %` : text;
}

export function readPromotion(row: MappedRow): Partial<PromotionFields> {
  const isExclusive = readValue(row, 'isExclusive', parseBoolean);
  return {
    businessName: readLine(row, 'businessName'),
    category: readCategory(row, parsePromotionCategory),
    title: readLine(row, 'title'),
    discountText: readDiscountText(row),
    details: readText(row, 'details'),
    code: readValue(row, 'code', String),
    isExclusive: isExclusive === null ? false : isExclusive,
    ...readPeriod(row),
  };
}
