import { type PromotionFields, promotionFieldsSchema } from '../../../../domain/promotions/promotion';
import { type MappedRow, readLine, readText, readValue } from '../columns/mappedRow';
import { parsePromotionCategory, readCategory } from '../values/categories';
import { formatCityDateTime, readPeriod } from '../values/dateValues';
import { parseBoolean } from '../values/scalarValues';
import { defineContentKind } from './contentKind';

/** A workbook stores the cell "-20 %" as the number -0.2. */
function readDiscountText(row: MappedRow): string | undefined {
  const text = readLine(row, 'discountText');
  return text && /^-?0\.\d+$/.test(text) ? `${Number((Number(text) * 100).toFixed(2))} %` : text;
}

function readPromotion(row: MappedRow): Partial<PromotionFields> {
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

export const promotionKind = defineContentKind<PromotionFields>({
  collectionName: 'promotions',
  schema: promotionFieldsSchema,
  defaults: { details: '', code: null, isExclusive: false },
  parseRow: (row) => [() => readPromotion(row)],
  summarize: ({ title, businessName, startsAt }) => ({
    label: title,
    detail: `${formatCityDateTime(startsAt)} · ${businessName}`,
    qualifier: `${businessName} ${startsAt}`,
    area: null,
  }),
});
