import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { SourceLink } from '@/components/ui/SourceLink';
import { translate, type TranslationKey } from '@/locales/translate';
import { colors, type Tone } from '@/theme/theme';

type SectionKey<Key> = Key extends `legal.${infer Section}.text` ? Section : never;

interface LegalSectionProps {
  /** A node of the `legal` catalogue that has a `title` and a `text`. */
  section: SectionKey<TranslationKey>;
  icon: IconName;
  tone?: Tone;
  sourceUrl?: string;
}

export function LegalSection({ section, icon, tone, sourceUrl }: LegalSectionProps): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <AppText role="heading" variant="headline" style={styles.title}>
          {translate(`legal.${section}.title`)}
        </AppText>
      </Row>
      <AppText color={colors.textSecondary}>{translate(`legal.${section}.text`)}</AppText>
      {sourceUrl !== undefined && <SourceLink url={sourceUrl} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
