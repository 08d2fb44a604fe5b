import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { isAllowedLink } from '@domain/articles/articleMarkup';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { translate } from '@/locales/translate';

const linkSchema = z.url().refine(isAllowedLink);

interface LinkSheetProps {
  onSubmit: (url: string) => void;
  onClose: () => void;
}

export function LinkSheet({ onSubmit, onClose }: LinkSheetProps): ReactNode {
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const url = linkSchema.safeParse(text.trim()).data;

  function submitLink(): void {
    setIsSubmitted(true);
    if (url !== undefined) {
      onSubmit(url);
    }
  }

  return (
    <Sheet title={translate('editor.body.link')} onClose={onClose}>
      <TextField
        autoFocus
        label={translate('editor.body.linkUrl')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        error={isSubmitted && url === undefined ? translate('common.validation.url') : undefined}
        onChangeText={setText}
        onSubmitEditing={submitLink}
      />
      <Button label={translate('editor.body.insertLink')} onPress={submitLink} />
    </Sheet>
  );
}
