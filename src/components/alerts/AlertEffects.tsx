import { useForegroundMonitoring } from '@/hooks/alerts/useForegroundMonitoring';
import { useNotificationRouting } from '@/hooks/alerts/useNotificationRouting';

/** Mounted beside the root navigator, so that it runs on every screen without re-rendering any. */
export function AlertEffects(): null {
  useForegroundMonitoring();
  useNotificationRouting();
  return null;
}
