import { z } from 'zod';

import { formatNames } from '@/locales/formatNames';
import { translate } from '@/locales/translate';

import type { PushGateway } from '../device/pushGateway';
import { defineStoredValue } from '../storage/storedValue';
import { runInOrder } from './runInOrder';

const NETWORK_URL = '/friends?section=network';

const keysSchema = z.array(z.string());

interface UnansweredItem {
  key: string;
  senderName: string;
  /** The route that shows this item alone, if it has one. */
  url?: string;
}

interface Announcement {
  userId: string;
  kind: 'request' | 'invitation';
  items: readonly UnansweredItem[];
  /** When false, the items are only recorded as known, so that enabling notices later shows no backlog. */
  isEnabled: boolean;
}

/** Shows one notification for those of `items` that the previous call for `userId` did not include. */
export function announceNewItems(push: PushGateway, { userId, kind, items, isEnabled }: Announcement): void {
  const storedKeys = defineStoredValue(`announced/${kind}/${userId}`, 1, keysSchema);
  // Earlier releases stored one list for the device.
  const legacyKeys = defineStoredValue(`announced/${kind}`, 1, keysSchema);

  runInOrder(async () => {
    const knownKeys = (await storedKeys.read()) ?? (await legacyKeys.read()) ?? [];
    await storedKeys.write(items.map(({ key }) => key));
    await legacyKeys.remove();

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
