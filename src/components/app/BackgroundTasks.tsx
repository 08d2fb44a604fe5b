import { useExportCleanup } from '@/hooks/account/useExportCleanup';
import { useArticles } from '@/hooks/info/useArticles';
import { useEventReminders } from '@/hooks/notifications/useEventReminders';
import { useFriendNotices } from '@/hooks/notifications/useFriendNotices';
import { useWalkReminders } from '@/hooks/notifications/useWalkReminders';

/** Runs whichever screen is open. It is a component so that its updates do not render the root layout. */
export function BackgroundTasks(): null {
  // Stores the emergency numbers at first launch, before the info tab is ever opened.
  useArticles();
  useExportCleanup();
  useEventReminders();
  useWalkReminders();
  useFriendNotices();
  return null;
}
