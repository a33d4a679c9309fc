import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { programInput } from '#rules/inputs/restaurant.js';
import { Button, TextField } from '../../../components';
import { FormSheet, WriteDialog } from '../../../forms';
import { useForm, useWrite } from '../../../hooks';
import { useDesk } from '../desk';

export function ProgramSheet({ program, onClose }) {
  const { t } = useTranslation();
  const { path } = useDesk();
  const [deleting, setDeleting] = useState(false);
  const url = program.id ? `/programs/${program.id}` : `${path}/programs`;
  const form = useForm(programInput, {
    defaultValues: { ...program, priceKrw: String(program.priceKrw) },
    request: (data) => ({ method: program.id ? 'patch' : 'post', url, data }),
    onSuccess: onClose,
  });
  const removal = useWrite(() => ({ method: 'delete', url }), { onSuccess: onClose });

  return (
    <FormSheet
      form={form}
      title={t(program.id ? 'editor.programs.edit' : 'editor.programs.add')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField {...form.text('name')} label={t('editor.programs.name')} />
      <TextField
        {...form.text('priceKrw')}
        label={t('editor.fields.priceKrw')}
        inputMode="numeric"
      />
      <TextField {...form.text('description')} label={t('editor.programs.description')} multiline />
      {program.id && (
        <Button
          variant="danger"
          label={t('editor.programs.delete')}
          onPress={() => setDeleting(true)}
        />
      )}
      <WriteDialog
        write={removal}
        visible={deleting}
        tone="danger"
        icon="trash-outline"
        title={t('editor.programs.deleteTitle', { name: program.name })}
        text={t('editor.programs.deleteText')}
        confirmLabel={t('editor.delete')}
        onClose={() => setDeleting(false)}
      />
    </FormSheet>
  );
}
