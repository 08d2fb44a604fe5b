import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { translate } from '@/locales/translate';
import type { SessionUser } from '@/stores/session';
import { colors } from '@/theme/theme';

export function ProfileHeader({ user }: { user: SessionUser }): ReactNode {
  return (
    <Row isWrapping gap="md">
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          {user.displayName}
        </AppText>
        <AppText color={colors.textSecondary} numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </AppText>
      </View>
      <Button
        label={translate('common.edit')}
        variant="secondary"
        isSmall
        onPress={() => router.navigate('/account/name')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, flexBasis: '55%' },
});
