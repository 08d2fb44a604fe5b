import type { RedZone } from '@domain/zones/redZone';

import { translate } from '@/locales/translate';

import type { PushGateway } from '../device/pushGateway';

export function showZoneAlert(push: PushGateway, { id, name }: RedZone): Promise<void> {
  return push.showLocal(
    translate('alerts.notification.title', { name }),
    translate('alerts.notification.body'),
    {
      url: `/zones/${encodeURIComponent(id)}`,
    },
  );
}

export function showTestAlert(push: PushGateway): Promise<void> {
  return push.showLocal(translate('alerts.test.title'), translate('alerts.test.body'));
}

export function showWalkEnded(push: PushGateway): Promise<void> {
  return push.showLocal(translate('alerts.walk.endedTitle'), translate('alerts.walk.endedBody'), {
    url: '/',
    channel: 'reminders',
  });
}
