import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Participant } from '@domain/walks/walk';

import { DogAvatar } from '@/components/dogs/DogAvatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tag } from '@/components/ui/Tag';
import { useParticipantDogs } from '@/hooks/walks/useParticipantDogs';
import { formatDogNames } from '@/locales/formatNames';
import { translate } from '@/locales/translate';
import { useUser } from '@/stores/session';
import { sizes } from '@/theme/theme';

const RESPONSE_TONES = { accepted: 'green', declined: 'orange', unanswered: 'neutral' } as const;

export function ParticipantList({ participants }: { participants: readonly Participant[] }): ReactNode {
  const ownId = useUser()?.id;
  const getDogs = useParticipantDogs();
  const count = participants.filter(({ response }) => response === 'accepted').length;
  return (
    <>
      <SectionTitle
        title={translate('walks.detail.participants')}
        detail={translate('walks.detail.attendeeCount', { count, total: participants.length })}
      />
      <ListGroup>
        {participants.map(({ userId, displayName, response }) => (
          <ListRow
            key={userId}
            title={userId === ownId ? translate('walks.you') : displayName}
            subtitle={formatDogNames(getDogs(userId))}
            leading={<DogAvatar dog={getDogs(userId)[0]} size={sizes.touchTarget} />}
            trailing={
              <View>
                <Tag
                  label={translate(`walks.detail.responses.${response}`)}
                  tone={RESPONSE_TONES[response]}
                />
              </View>
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
