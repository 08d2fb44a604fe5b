import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccountButton } from '@/components/account/AccountButton';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/theme/theme';

/** The frame of a tab: a large title and the account button. Its children get no horizontal padding. */
export function TabScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top + spacing.sm }]}>
      <Row style={styles.header}>
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        <AccountButton />
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.sm },
  header: { justifyContent: 'space-between', paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
