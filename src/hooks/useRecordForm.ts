import { useRoute } from 'expo-router';
import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';

import { buildSaveMutation, parseDraft } from '@/db/drafts';
import { getNow } from '@/shared/clock';
import { createId } from '@/shared/createId';
import type { Id } from '@domain/records/ids';
import type { Mutation } from '@domain/records/mutations';
import type { Row, TableName } from '@domain/records/types';
import type { FieldErrors } from '@domain/records/validation';

import { useSaveDraftOnExpiry, useStoredDraft } from './account/useEditorDraft';
import { useAppStore } from './store';
import { useCommit } from './useCommit';

/** Any subset of a row's fields. A required field is null until the user has chosen it. */
type DraftValues<Table extends TableName> = {
  [Field in keyof Row<Table>]?: Row<Table>[Field] | null;
};

type RecordFormOptions<Table extends TableName, Values> = {
  table: Table;
  /** The row being edited, from `useRetainedRow`. Omit it to create a row. */
  row?: Row<Table>;
  initialValues: Values;
  /** Without `row`: identifies what the form is for, if the user cannot change that in the form. */
  draftKey?: string;
  /** Rules that the table's schema cannot check. */
  validate?: (values: Values) => FieldErrors;
  /**
   * Returns the mutations to commit in place of `mutation`, or null to cancel the save. It runs
   * after validation and may ask the user a question.
   */
  buildMutations?: (
    row: Row<Table>,
    mutation: Mutation,
    values: Values,
  ) => Promise<Mutation[] | null> | Mutation[] | null;
  /** Returns a message when saving `row` should offer Undo. */
  getUndoMessage?: (row: Row<Table>) => string | undefined;
  /** Called once `row` is saved, with a function that reverts the whole save. */
  onCommitted?: (row: Row<Table>, undo: () => void) => void;
};

export type RecordForm<Values, Saved = unknown> = {
  /** A new row has its id before it is saved. */
  rowId: Id;
  values: Values;
  /** Empty until the first attempt to save. */
  errors: FieldErrors;
  hasErrors: boolean;
  isDirty: boolean;
  getFieldProps: <Name extends keyof Values & string>(
    name: Name,
  ) => { value: Values[Name]; onChange: (value: Values[Name]) => void; error: string | undefined };
  setFields: (patch: Partial<Values>) => void;
  /** Saves at most once. Resolves to the saved row, or to null if nothing was saved. */
  submit: () => Promise<Saved | null>;
  /** Call it before navigating away on purpose, as after a delete, to skip the discard prompt. */
  allowLeaving: () => void;
  isLeavingAllowed: () => boolean;
};

/**
 * `row` and `initialValues` are read once, so that a pull never changes an open editor. Changes
 * that an expired session interrupted return when their owner next opens the editor.
 */
export function useRecordForm<Table extends TableName, Values extends DraftValues<Table>>({
  table,
  row,
  initialValues,
  draftKey = 'new',
  validate,
  buildMutations,
  getUndoMessage,
  onCommitted,
}: RecordFormOptions<Table, Values>): RecordForm<Values, Row<Table>> {
  const store = useAppStore();
  const commit = useCommit();
  const editorKey = `${useRoute().name} ${row?.id ?? draftKey}`;
  const draft = useStoredDraft({ table, editorKey, values: initialValues });
  const [initial] = useState(() => ({
    row: row && { ...row, ...draft?.baseValues },
    values: initialValues,
    valuesWithDraft: { ...initialValues, ...draft?.changedValues },
    id: row?.id ?? createId(),
  }));
  const statusRef = useRef<'editing' | 'saving' | 'closed'>('editing');
  const valuesRef = useRef(initial.valuesWithDraft);
  useSaveDraftOnExpiry({ table, editorKey, ...initial }, () =>
    statusRef.current === 'closed' ? null : valuesRef.current,
  );

  function parseValues(values: Values) {
    return parseDraft(store.getState(), table, {
      ...initial.row,
      ...values,
      id: initial.id,
      updated_at: getNow(),
    });
  }

  function validateValues(values: Values): FieldErrors {
    const result = parseValues(values);
    return { ...validate?.(values), ...(!result.ok && result.errors) };
  }

  async function saveValues(values: Values): Promise<Row<Table> | null> {
    const result = parseValues(values);
    if (!result.ok) return null;

    const mutation = buildSaveMutation(store.getState(), table, result.value, initial.row);
    const mutations = buildMutations
      ? await buildMutations(result.value, mutation, values)
      : [mutation];
    if (mutations === null) return null;
    const inverseMutations = commit(mutations, { undoMessage: getUndoMessage?.(result.value) });
    onCommitted?.(result.value, () => commit(inverseMutations));
    return result.value;
  }

  const { values, errors, dirty, submitCount, setValues, submitForm, validateForm } = useFormik({
    initialValues: initial.valuesWithDraft,
    validate: validateValues,
    validateOnChange: false,
    onSubmit: saveValues,
  });
  const fieldErrors = errors as FieldErrors;

  useEffect(() => {
    if (submitCount > 0) void validateForm(values);
  }, [submitCount, validateForm, values]);

  function setFields(patch: Partial<Values> | Record<string, unknown>) {
    // Several fields can change in one event, before `values` reflects the first.
    valuesRef.current = { ...valuesRef.current, ...patch };
    void setValues(valuesRef.current);
  }

  async function submit(): Promise<Row<Table> | null> {
    if (statusRef.current !== 'editing') return null;
    statusRef.current = 'saving';
    const savedRow: Row<Table> | null = (await submitForm()) ?? null;
    statusRef.current = savedRow ? 'closed' : 'editing';
    return savedRow;
  }

  return {
    rowId: initial.id,
    values,
    errors: fieldErrors,
    hasErrors: Object.keys(fieldErrors).length > 0,
    isDirty: dirty || draft !== undefined,
    getFieldProps: (name) => ({
      value: values[name],
      onChange: (value) => setFields({ [name]: value }),
      error: fieldErrors[name],
    }),
    setFields,
    submit,
    allowLeaving: () => {
      statusRef.current = 'closed';
    },
    isLeavingAllowed: () => statusRef.current === 'closed',
  };
}
