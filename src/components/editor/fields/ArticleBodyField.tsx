import { useFormikContext } from 'formik';
import { type ReactNode, useState } from 'react';

import type { BodyFormat } from '@domain/editor/contentKinds';

import { ArticleBody } from '@/components/info/ArticleBody';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Skeleton } from '@/components/ui/Skeleton';
import { useDebouncedValue } from '@/hooks/app/useDebouncedValue';
import { useConvertedBody } from '@/hooks/editor/useConvertedBody';
import { useFieldError } from '@/hooks/editor/useFieldError';
import { translate } from '@/locales/translate';
import { getErrorMessage } from '@/services/errorMessage';

import { MarkdownInput } from './MarkdownInput';

const PREVIEW_DELAY_MS = 500;

interface BodyValues {
  body: string;
  bodyFormat?: BodyFormat;
}

function ConversionError({ error, onRetry }: { error: Error; onRetry: () => unknown }): ReactNode {
  return (
    <Notice
      icon="cloud-offline-outline"
      message={getErrorMessage(error)}
      actionLabel={translate('common.retry')}
      onPress={() => void onRetry()}
    />
  );
}

function BodyPreview({ markdown }: { markdown: string }): ReactNode {
  const {
    data: html,
    error,
    refetch,
  } = useConvertedBody(useDebouncedValue(markdown, PREVIEW_DELAY_MS), 'html');
  if (error !== null) {
    return <ConversionError error={error} onRetry={refetch} />;
  }
  return html ? (
    <>
      <SectionTitle title={translate('editor.body.preview')} />
      <Card>
        <ArticleBody html={html} />
      </Card>
    </>
  ) : null;
}

/** The form keeps the stored HTML until the text differs from its Markdown form. */
export function ArticleBodyField(): ReactNode {
  const { values, initialValues, setValues } = useFormikContext<BodyValues>();
  const fieldError = useFieldError('body');
  const { data: initialMarkdown, error, refetch } = useConvertedBody(initialValues.body, 'markdown');
  const [typedMarkdown, setTypedMarkdown] = useState<string | null>(null);

  function handleChange(markdown: string): void {
    setTypedMarkdown(markdown);
    void setValues(
      markdown === initialMarkdown
        ? { ...values, body: initialValues.body, bodyFormat: undefined }
        : { ...values, body: markdown, bodyFormat: 'markdown' },
    );
  }

  if (initialMarkdown === undefined) {
    return error === null ? (
      <Skeleton cardHeight={240} count={1} />
    ) : (
      <ConversionError error={error} onRetry={refetch} />
    );
  }
  const markdown = typedMarkdown ?? initialMarkdown;
  return (
    <>
      <SectionTitle title={translate('editor.body.title')} />
      <MarkdownInput value={markdown} error={fieldError} onChange={handleChange} />
      <BodyPreview markdown={markdown} />
    </>
  );
}
