import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { fakePush } from '../device/simulatedDevice';

const LISTED_NOTIFICATION_COUNT = 4;

export function NotificationsSection(): ReactNode {
  const { delivered, scheduled } = useStore(fakePush.store);
  return (
    <section>
      <h2>Notifications</h2>
      <p>
        {delivered.length} delivered, {scheduled.length} scheduled
      </p>
      {delivered
        .slice(-LISTED_NOTIFICATION_COUNT)
        .reverse()
        .map(({ title, body }, index) => (
          <p key={index}>
            <strong>{title}</strong>
            {body}
          </p>
        ))}
      {scheduled.map(({ id, title, deliverAt }) => (
        <div key={id} className="row">
          <p>
            <strong>{title}</strong>
            {new Date(deliverAt).toLocaleString('fr-CH')}
          </p>
          <button onClick={() => fakePush.deliverScheduled(deliverAt)}>Deliver</button>
        </div>
      ))}
    </section>
  );
}
