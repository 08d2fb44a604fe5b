import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import beaglePortrait from '@assets/illustrations/dog-beagle.webp';
import type { InfoArticle } from '@domain/articles/infoArticle';

import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { translate } from '@/locales/translate';
import { radii } from '@/theme/theme';

import { EmergencyCard } from './EmergencyCard';
import { SECTION_APPEARANCE } from './sectionAppearance';

const GUIDE_SECTIONS = ['laws', 'travel', 'import'] as const;

export function InfoOverview({ articles }: { articles: readonly InfoArticle[] }): ReactNode {
  return (
    <>
      <EmergencyCard articles={articles} />
      <ListGroup>
        {GUIDE_SECTIONS.map((section) => (
          <ListRow
            key={section}
            {...SECTION_APPEARANCE[section]}
            title={translate(`info.sections.${section}.title`)}
            subtitle={translate(`info.sections.${section}.subtitle`)}
            onPress={() => router.navigate(`/info/${section}`)}
          />
        ))}
      </ListGroup>
      <Card tone="neutral" hasPadding={false}>
        <ListRow
          leading={<Image source={beaglePortrait} accessibilityLabel="" style={styles.portrait} />}
          title={translate('info.offlineTitle')}
          subtitle={translate('info.offlineMessage')}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  portrait: { width: 56, height: 56, borderRadius: radii.round },
});
