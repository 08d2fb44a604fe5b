import { formatNames } from '@/locales/formatNames';
import { translate } from '@/locales/translate';

import type { PushGateway } from '../device/pushGateway';
import { type AnnouncementKind, getAnnouncedKeys } from '../storage/userData';
import { runInOrder } from './runInOrder';

const NETWORK_URL = '/friends?section=network';

interface UnansweredItem {
  key: string;
  senderName: string;
  /** The route that shows this item alone, if it has one. */
  url?: string;
}

interface Announcement {
  kind: AnnouncementKind;
  items: readonly UnansweredItem[];
  /** When false, the items are only recorded as known, so that enabling notices later shows no backlog. */
  isEnabled: boolean;
}

/** Shows one notification for those of `items` that the previous call did not include. */
export function announceNewItems(push: PushGateway, { kind, items, isEnabled }: Announcement): void {
  const storedKeys = getAnnouncedKeys(kind);

  runInOrder(async () => {
    const knownKeys = (await storedKeys.read()) ?? [];
    await storedKeys.write(items.map(({ key }) => key));

    const newItems = items.filter(({ key }) => !knownKeys.includes(key));
    if (isEnabled && newItems.length > 0) {
      const names = formatNames([...new Set(newItems.map(({ senderName }) => senderName))]);
      const itemUrl = newItems.length === 1 ? newItems[0]?.url : undefined;
      await push.showLocal(
        translate(`notifications.noticeTitles.${kind}`, { count: newItems.length }),
        translate('notifications.noticeBody', { count: newItems.length, names }),
        { url: itemUrl ?? NETWORK_URL, channel: 'reminders' },
      );
    }
  });
}
