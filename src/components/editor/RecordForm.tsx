import { FormikProvider, useFormik } from 'formik';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import type { ContentKind } from '@domain/editor/contentKinds';
import { EDITABLE_FIELD_SCHEMAS } from '@domain/editor/editableFields';
import type { ContentMetadata } from '@domain/records/fields';

import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { getFormErrors } from '@/components/forms/getFormErrors';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Screen } from '@/components/ui/Screen';
import { type FormValues, useSaveRecord } from '@/hooks/editor/useSaveRecord';
import { translate } from '@/locales/translate';
import { getServerNow } from '@/services/serverClock';

import { ConflictSheet } from './ConflictSheet';
import { SwitchField } from './fields/SwitchField';
import { KIND_DEFINITIONS } from './kinds/kindDefinitions';

function getEditedNames(values: FormValues, initialValues: FormValues): string[] {
  return Object.keys(values).filter(
    (name) => JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]),
  );
}

interface RecordFormProps {
  kind: ContentKind;
  /** Undefined to create a record. */
  initialRecord?: ContentMetadata;
}

export function RecordForm({ kind, initialRecord }: RecordFormProps): ReactNode {
  const definition = KIND_DEFINITIONS[kind];
  const [initialValues] = useState(() => ({ ...(initialRecord ?? definition.createValues(getServerNow())) }));
  const [expectedVersion, setExpectedVersion] = useState(initialRecord?.editVersion ?? null);
  // Covers every attempt: after a lost response, restoring a field's initial value is an edit too.
  const [submittedNames, setSubmittedNames] = useState<string[]>([]);
  const { save, isSaving, isSaved, conflictingRecord, dismissConflict } = useSaveRecord(
    kind,
    initialRecord?.id,
  );
  const form = useFormik<FormValues>({
    initialValues: { active: true, ...initialValues },
    validate: (values) => getFormErrors(EDITABLE_FIELD_SCHEMAS[kind], values, definition.getErrorMessages()),
    onSubmit: (values) => {
      Keyboard.dismiss();
      setSubmittedNames([...submittedNames, ...getEditedNames(values, form.initialValues)]);
      save({ values, expectedVersion });
    },
  });
  const isUploading = form.status === 'uploading';

  function loadRecord(record: ContentMetadata): void {
    dismissConflict();
    form.resetForm({ values: record, submitCount: form.submitCount });
    setExpectedVersion(record.editVersion);
    setSubmittedNames([]);
  }

  function overwriteRecord(record: ContentMetadata): void {
    const editedValues = Object.fromEntries(submittedNames.map((name) => [name, form.values[name]]));
    const values = { ...record, ...editedValues };
    if (EDITABLE_FIELD_SCHEMAS[kind].safeParse(values).success) {
      save({ values, expectedVersion: record.editVersion });
    } else {
      // Two valid edits can merge into an invalid record, such as an end before the start.
      loadRecord(record);
      void form.setValues(values);
    }
  }

  return (
    <FormikProvider value={form}>
      <Screen
        title={translate(`editor.kinds.${kind}.${initialRecord ? 'edit' : 'create'}`)}
        footer={
          <>
            <FieldError
              message={
                form.submitCount > 0 && !form.isValid ? translate('editor.errors.incomplete') : undefined
              }
            />
            <Button
              label={translate('common.save')}
              isLoading={isSaving || isSaved}
              isDisabled={isUploading}
              onPress={() => void form.submitForm()}
            />
          </>
        }
      >
        {/* The key resets the fields that hold state of their own when another version is loaded. */}
        <definition.Fields key={expectedVersion} />
        <SwitchField
          name="active"
          icon={form.values.active ? 'eye-outline' : 'eye-off-outline'}
          tone="blue"
          title={translate('editor.fields.isPublished')}
          subtitle={translate(
            form.values.active ? 'editor.fields.publishedHint' : 'editor.fields.unpublishedHint',
          )}
        />
      </Screen>
      {conflictingRecord && (
        <ConflictSheet
          onLoad={() => loadRecord(conflictingRecord)}
          onOverwrite={() => overwriteRecord(conflictingRecord)}
          onClose={dismissConflict}
        />
      )}
      <DiscardGuard hasUnsavedChanges={(form.dirty || isUploading) && !isSaved} />
    </FormikProvider>
  );
}
