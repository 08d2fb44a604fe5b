import { translate } from '@/locales/translate';

import { openUrl } from './openUrl';

export function callPhoneNumber(phone: string): void {
  openUrl(`tel:${phone.replaceAll(' ', '')}`, translate('common.errors.call', { phone }));
}
