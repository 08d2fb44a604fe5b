import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { CONTENT_KINDS } from '@domain/editor/contentKinds';

import { CreateContentSheet } from '@/components/editor/CreateContentSheet';
import { KindRow } from '@/components/editor/KindRow';
import { CLOCK_INTERVAL_MS } from '@/components/editor/kinds/kindDefinition';
import { TaskCards } from '@/components/editor/TaskCards';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useNow } from '@/hooks/app/useNow';
import { translate } from '@/locales/translate';

export default function EditorHomeScreen(): ReactNode {
  const now = useNow(CLOCK_INTERVAL_MS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Screen
      title={translate('editor.title')}
      headerAction={
        <IconButton
          icon="share-outline"
          label={translate('editor.home.import')}
          onPress={() => router.navigate('/editor/import')}
        />
      }
      footer={<Button label={translate('editor.home.add')} icon="add" onPress={() => setIsSheetOpen(true)} />}
    >
      <TaskCards now={now} />
      <SectionTitle title={translate('editor.home.content')} />
      <ListGroup>
        {CONTENT_KINDS.map((kind) => (
          <KindRow key={kind} kind={kind} now={now} />
        ))}
      </ListGroup>
      {isSheetOpen && <CreateContentSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
