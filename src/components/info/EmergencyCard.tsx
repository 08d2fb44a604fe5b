import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatPhoneNumber } from '@domain/articles/formatPhoneNumber';
import type { InfoArticle } from '@domain/articles/infoArticle';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { callPhoneNumber } from '@/hooks/app/callPhoneNumber';
import { translate } from '@/locales/translate';
import { colors, sizes, spacing } from '@/theme/theme';

import { SECTION_APPEARANCE } from './sectionAppearance';

function EmergencyRow({ article: { id, title, summary, phone } }: { article: InfoArticle }): ReactNode {
  if (phone === null) {
    return null;
  }
  const displayedPhone = formatPhoneNumber(phone);
  return (
    <Row gap="md">
      <Touchable style={[styles.target, styles.fill]} onPress={() => router.navigate(`/articles/${id}`)}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {[summary, displayedPhone].filter(Boolean).join(' · ')}
        </AppText>
      </Touchable>
      <IconButton
        icon="call-outline"
        variant="danger"
        label={translate('info.callContact', { title, phone: displayedPhone })}
        onPress={() => callPhoneNumber(phone)}
      />
    </Row>
  );
}

/** Lists the emergency articles that have a number, each with its call button. */
export function EmergencyCard({ articles }: { articles: readonly InfoArticle[] }): ReactNode {
  return (
    <Card tone="red">
      <Row isWrapping>
        <Icon name={SECTION_APPEARANCE.emergency.icon} size={22} color={colors.danger} />
        <AppText role="heading" variant="heading" color={colors.danger} style={styles.title}>
          {translate('info.sections.emergency.title')}
        </AppText>
        <Touchable style={[styles.target, styles.seeAll]} onPress={() => router.navigate('/info/emergency')}>
          <AppText variant="bodyStrong" color={colors.danger}>
            {translate('common.seeAll')}
          </AppText>
        </Touchable>
      </Row>
      {articles
        .filter(({ section }) => section === 'emergency')
        .map((article) => (
          <EmergencyRow key={article.id} article={article} />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  title: { flexGrow: 1 },
  target: { justifyContent: 'center', minHeight: sizes.touchTarget },
  seeAll: { marginVertical: -spacing.sm },
});
