import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '@/locales/translate';
import { radii, tones } from '@/theme/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { ListRow, type ListRowProps } from './ListRow';
import { Row } from './Row';

const STATUS_TONES = { granted: tones.green, denied: tones.red, undetermined: tones.neutral } as const;

interface PermissionRowProps extends Pick<ListRowProps, 'icon' | 'tone' | 'title' | 'subtitle'> {
  status: keyof typeof STATUS_TONES;
  /** Replaces the status with a button until the permission is granted. */
  onRequest?: () => void;
}

export function PermissionRow({ status, onRequest, ...rowProps }: PermissionRowProps): ReactNode {
  const { strong } = STATUS_TONES[status];
  const label = translate('common.permission.enable');
  const trailing =
    onRequest && status !== 'granted' ? (
      <Button
        isSmall
        variant="secondary"
        label={label}
        accessibilityLabel={`${label}, ${rowProps.title}`}
        onPress={onRequest}
      />
    ) : (
      <Row gap="xs">
        <View style={[styles.dot, { backgroundColor: strong }]} />
        <AppText variant="label" color={strong} maxFontSizeMultiplier={1.3}>
          {translate(`common.permission.${status}`)}
        </AppText>
      </Row>
    );
  return <ListRow {...rowProps} trailing={trailing} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.round },
});
