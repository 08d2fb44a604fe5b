import type { IconName } from '@/components/ui/Icon';
import { isOffStatus, type MonitoringStatus, type OffStatus } from '@/services/zoneAlerts/monitoringStatus';
import type { Tone } from '@/theme/theme';

interface StatusAppearance {
  icon: IconName;
  tone: Tone;
}

const OFF_APPEARANCE: StatusAppearance = { icon: 'shield-off-outline', tone: 'orange' };

const APPEARANCES: Record<Exclude<MonitoringStatus, OffStatus>, StatusAppearance> = {
  always: { icon: 'shield-checkmark', tone: 'green' },
  whileUsing: { icon: 'shield-half-outline', tone: 'blue' },
  walk: { icon: 'walk', tone: 'green' },
  paused: { icon: 'pause', tone: 'neutral' },
};

export function getStatusAppearance(status: MonitoringStatus): StatusAppearance {
  return isOffStatus(status) ? OFF_APPEARANCE : APPEARANCES[status];
}
