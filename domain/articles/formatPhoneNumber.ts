const SWISS_NUMBER = /^(?:\+41|0)(\d{2})(\d{3})(\d{2})(\d{2})$/;

/** Formats a Swiss number as "022 546 59 77". Short and foreign numbers keep their digits and grouping. */
export function formatPhoneNumber(phone: string): string {
  const digits = phone.replaceAll(' ', '');
  const formatted = SWISS_NUMBER.test(digits) ? digits.replace(SWISS_NUMBER, '0$1 $2 $3 $4') : phone;
  return formatted.replaceAll(' ', '\u00a0');
}
