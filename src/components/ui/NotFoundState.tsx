import type { ReactNode } from 'react';

import notFoundIllustration from '@assets/illustrations/state-not-found.webp';

import { goBack } from '@/hooks/app/goBack';
import { translate } from '@/locales/translate';

import { EmptyState } from './EmptyState';

interface NotFoundStateProps {
  title: string;
  message: string;
}

export function NotFoundState({ title, message }: NotFoundStateProps): ReactNode {
  return (
    <EmptyState
      illustration={notFoundIllustration}
      title={title}
      message={message}
      action={{ label: translate('common.back'), variant: 'secondary', onPress: goBack }}
    />
  );
}
