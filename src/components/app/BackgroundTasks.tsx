import { useSavedEventsCleanup } from '@/hooks/events/useSavedEventsCleanup';
import { useArticles } from '@/hooks/info/useArticles';
import { useEventReminders } from '@/hooks/notifications/useEventReminders';

/** Runs whichever screen is open. It is a component so that its updates do not render the root layout. */
export function BackgroundTasks(): null {
  // Stores the emergency numbers at first launch, before the info tab is ever opened.
  useArticles();
  useSavedEventsCleanup();
  useEventReminders();
  return null;
}
