import type { ReactNode } from 'react';

import { formatPhoneNumber } from '@domain/articles/formatPhoneNumber';
import type { InfoArticle } from '@domain/articles/infoArticle';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactLine } from '@/components/ui/FactLine';
import { Screen } from '@/components/ui/Screen';
import { SourceLink } from '@/components/ui/SourceLink';
import { Tag } from '@/components/ui/Tag';
import { callPhoneNumber } from '@/hooks/app/callPhoneNumber';
import { formatLongDate } from '@/locales/formatDates';
import { translate } from '@/locales/translate';
import { colors } from '@/theme/theme';

import { ArticleBody } from './ArticleBody';
import { SECTION_APPEARANCE } from './sectionAppearance';

export function ArticleDetail({ article }: { article: InfoArticle }): ReactNode {
  const { section, title, body, phone, sourceUrl, verifiedAt } = article;
  const isEmergency = section === 'emergency';
  return (
    <Screen
      footer={
        phone !== null && (
          <Button
            label={translate('info.callNumber', { phone: formatPhoneNumber(phone) })}
            icon="call-outline"
            variant={isEmergency ? 'danger' : 'primary'}
            onPress={() => callPhoneNumber(phone)}
          />
        )
      }
    >
      <Tag {...SECTION_APPEARANCE[section]} label={translate(`info.sections.${section}.title`)} />
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <ArticleBody html={body} />
      <Card tone="neutral">
        {verifiedAt !== null && (
          <FactLine
            icon="calendar-clear-outline"
            text={translate('info.updatedOn', { date: formatLongDate(verifiedAt) })}
          />
        )}
        {sourceUrl !== null && <SourceLink url={sourceUrl} />}
        <AppText variant="caption" color={colors.textSecondary}>
          {translate(isEmergency ? 'info.medicalDisclaimer' : 'info.legalDisclaimer')}
        </AppText>
      </Card>
    </Screen>
  );
}
