import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BEACH_ARTICLE_ID } from '@domain/articles/infoArticle';

import { Notice } from '@/components/ui/Notice';
import { translate } from '@/locales/translate';

export function BeachNotice(): ReactNode {
  return (
    <Notice
      icon="waves"
      tone="blue"
      title={translate('info.beachTitle')}
      message={translate('info.beachMessage')}
      onPress={() => router.navigate(`/articles/${BEACH_ARTICLE_ID}`)}
    />
  );
}
