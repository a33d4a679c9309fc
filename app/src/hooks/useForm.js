import { get, useForm as useHookForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formResolver } from './formResolver';
import { useWrite } from './useWrite';

/**
 * A form over one of the schemas in rules/inputs, sent by `request(parsed)` as in `useWrite`.
 * `blame` maps a refusal's code to the field that should show it: `{ invalid_code: 'code' }`.
 */
export function useForm(schema, { defaultValues, request, blame = {}, onError, ...options }) {
  const { t } = useTranslation();
  const form = useHookForm({ defaultValues, resolver: formResolver(schema) });
  const values = useWatch({ control: form.control });
  const { errors, isSubmitted } = form.formState;

  function fieldsAtFault(error) {
    if (blame[error?.code]) return [[blame[error.code], error.code]];
    return Object.keys(error?.fields ?? {})
      .filter((name) => get(values, name) !== undefined)
      .map((name) => [name, 'invalid_value']);
  }

  const write = useWrite(request, {
    ...options,
    onError(error, input) {
      for (const [name, type] of fieldsAtFault(error)) form.setError(name, { type });
      onError?.(error, input);
    },
  });

  function errorOf(name) {
    // A list shows the error of its first bad item.
    const error = [get(errors, name)].flat().find(Boolean);
    return error && t([`errors.${error.type}`, 'errors.invalid_value'], error.figures);
  }

  function set(name, value) {
    form.setValue(name, value, { shouldDirty: true });
    // All of it, since a rule may span two fields.
    if (isSubmitted) form.trigger();
    if (write.error) write.reset();
  }

  const submit = () => form.handleSubmit((parsed) => write.run(parsed))();

  return {
    values,
    set,
    submit,
    field: (name) => ({
      value: get(values, name),
      error: errorOf(name),
      onChange: (value) => set(name, value),
    }),
    text: (name) => ({
      value: String(get(values, name) ?? ''),
      error: errorOf(name),
      onChangeText: (text) => set(name, text),
    }),
    reset(nextValues) {
      form.reset(nextValues);
      write.reset();
    },
    dirty: form.formState.isDirty,
    busy: write.busy,
    disabled: write.disabled,
    error: write.error,
    /** What went wrong that no field shows. */
    errorText: fieldsAtFault(write.error).length ? undefined : (write.errorText ?? errorOf('form')),
  };
}
