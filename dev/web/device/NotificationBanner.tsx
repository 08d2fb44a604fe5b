import { type ReactNode, useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import appIcon from '@assets/app/icon.png';

import { fakePush } from './simulatedDevice';

const BANNER_DURATION_MS = 6000;

/** Shows the latest notification, until it is tapped or times out. */
export function NotificationBanner(): ReactNode {
  const delivered = useStore(fakePush.store, (state) => state.delivered);
  const deliveredCount = delivered.length;
  const [dismissedCount, setDismissedCount] = useState(deliveredCount);

  useEffect(() => {
    const timer = setTimeout(() => setDismissedCount(deliveredCount), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [deliveredCount]);

  const notification = delivered.at(-1);
  if (!notification || deliveredCount <= dismissedCount) {
    return null;
  }
  return (
    <button
      className="notification-banner"
      aria-label={`Notification : ${notification.title}`}
      onClick={() => {
        setDismissedCount(deliveredCount);
        fakePush.tapNotification(notification);
      }}
    >
      <Image source={appIcon} style={styles.icon} />
      <span>
        <strong>{notification.title}</strong>
        <br />
        {notification.body}
      </span>
    </button>
  );
}

const styles = StyleSheet.create({ icon: { width: 38, height: 38, borderRadius: 9 } });
