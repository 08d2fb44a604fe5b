import { FormikProvider, useFormik } from 'formik';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { z } from 'zod';

import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { getFormErrors } from '@/components/forms/getFormErrors';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { translate } from '@/locales/translate';
import { isConnectionError } from '@/services/backend/backendErrors';

import { getSignInErrorMessage } from './getSignInErrorMessage';

interface FormControls<Values> {
  values: Values;
  submit: () => void;
}

interface AccountFormProps<Values, Output> {
  schema: z.ZodType<Output, Values>;
  initialValues: NoInfer<Values>;
  /** Replaces the generic validation message of a field. */
  errorMessages?: Record<string, string>;
  submitLabel: string;
  hasDiscardGuard?: boolean;
  onSubmit: (output: Output) => Promise<void> | void;
  renderFields: (controls: FormControls<Values>) => ReactNode;
  /** Renders the alternatives below the submit button. */
  renderFooter?: (values: Values) => ReactNode;
}

/** A form that keeps its values when `onSubmit` fails, and shows the reason above its button. */
export function AccountForm<Values extends object, Output>({
  schema,
  initialValues,
  errorMessages,
  submitLabel,
  hasDiscardGuard = false,
  onSubmit,
  renderFields,
  renderFooter,
}: AccountFormProps<Values, Output>): ReactNode {
  const [error, setError] = useState<unknown>(null);
  const formik = useFormik({
    initialValues,
    validate: (values) => getFormErrors(schema, values, errorMessages),
    async onSubmit(values, { resetForm }) {
      setError(null);
      try {
        await onSubmit(schema.parse(values));
        // The router navigates after the next render, when the guard must already see no unsaved change.
        resetForm({ values });
      } catch (submitError) {
        setError(submitError);
      }
    },
  });

  function submit(): void {
    if (!formik.isSubmitting) {
      void formik.submitForm();
    }
  }

  return (
    <FormikProvider value={formik}>
      {renderFields({ values: formik.values, submit })}
      {error !== null && (
        <View accessible role="alert" aria-live="polite">
          <Notice icon="alert-circle-outline" tone="red" message={getSignInErrorMessage(error)} />
        </View>
      )}
      <Button
        label={isConnectionError(error) ? translate('common.retry') : submitLabel}
        isLoading={formik.isSubmitting}
        onPress={submit}
      />
      {renderFooter?.(formik.values)}
      {hasDiscardGuard && <DiscardGuard hasUnsavedChanges={formik.dirty && !formik.isSubmitting} />}
    </FormikProvider>
  );
}
