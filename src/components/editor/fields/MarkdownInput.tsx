import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { MAX_ARTICLE_BODY_LENGTH } from '@domain/articles/infoArticle';
import {
  insertLink,
  type SelectedText,
  type TextSelection,
  toggleBold,
  toggleLinePrefix,
} from '@domain/editor/markdownCommands';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { translate } from '@/locales/translate';

import { LinkSheet } from './LinkSheet';

/** A longer text scrolls inside the field, so that the toolbar stays in view. */
const VISIBLE_LINE_COUNT = 10;

interface MarkdownInputProps {
  value: string;
  error: string | undefined;
  onChange: (markdown: string) => void;
}

export function MarkdownInput({ value, error, onChange }: MarkdownInputProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [selection, setSelection] = useState<TextSelection>({ start: value.length, end: value.length });
  // Controlling the selection while the editor types makes the cursor jump on Android.
  const [isSelectionControlled, setIsSelectionControlled] = useState(false);
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const current = { text: value, selection };

  function applyEdit(result: SelectedText): void {
    onChange(result.text);
    setSelection(result.selection);
    setIsSelectionControlled(true);
    inputRef.current?.focus();
  }

  function addLink(url: string): void {
    setIsLinkSheetOpen(false);
    applyEdit(insertLink(current, url, translate('editor.body.linkPlaceholder')));
  }

  return (
    <>
      <Row role="toolbar" isWrapping>
        <IconButton
          icon="format-header-1"
          label={translate('editor.body.heading')}
          onPress={() => applyEdit(toggleLinePrefix(current, '## '))}
        />
        <IconButton
          icon="format-bold"
          label={translate('editor.body.bold')}
          onPress={() => applyEdit(toggleBold(current, translate('editor.body.boldPlaceholder')))}
        />
        <IconButton
          icon="format-list-bulleted"
          label={translate('editor.body.bulletList')}
          onPress={() => applyEdit(toggleLinePrefix(current, '- '))}
        />
        <IconButton
          icon="format-list-numbered"
          label={translate('editor.body.numberedList')}
          onPress={() => applyEdit(toggleLinePrefix(current, '1. '))}
        />
        <IconButton
          icon="link-outline"
          label={translate('editor.body.link')}
          onPress={() => setIsLinkSheetOpen(true)}
        />
      </Row>
      <TextField
        ref={inputRef}
        label={translate('editor.body.label')}
        multiline
        numberOfLines={VISIBLE_LINE_COUNT}
        maxLength={MAX_ARTICLE_BODY_LENGTH}
        value={value}
        error={error}
        selection={isSelectionControlled ? selection : undefined}
        onChangeText={onChange}
        onSelectionChange={({ nativeEvent }) => {
          setSelection(nativeEvent.selection);
          setIsSelectionControlled(false);
        }}
      />
      {isLinkSheetOpen && <LinkSheet onSubmit={addLink} onClose={() => setIsLinkSheetOpen(false)} />}
    </>
  );
}
