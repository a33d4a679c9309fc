import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { restaurantInput } from '#rules/inputs/restaurant.js';
import { useForm } from '../../../hooks';
import { queryClient, readKey } from '../../../services/cache';
import { useAnnounce, useDesk } from '../desk';

const asText = (value) => (typeof value === 'object' ? JSON.stringify(value) : String(value));

const differing = (values, from) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => asText(value) !== asText(from[name])),
  );

/**
 * A form that holds only the edits, laid over the restaurant as the server has it. Hosts share an
 * account, so saving sends no field that this one did not touch.
 */
export function useProfileForm(restaurant) {
  const { t } = useTranslation();
  const { path } = useDesk();
  const announce = useAnnounce();
  const sent = useRef({});
  const check = (edits) => restaurantInput.safeParse({ ...restaurant, ...edits });

  const form = useForm(
    { safeParse: check },
    {
      defaultValues: {},
      blame: { unknown_photo: 'photos' },
      request(parsed) {
        sent.current = { ...form.values };
        const edited = Object.keys(sent.current).map((name) => [name, parsed[name]]);
        return { method: 'patch', url: path, data: Object.fromEntries(edited) };
      },
      onSuccess(page) {
        queryClient.setQueryData(readKey(path), page);
        // Whatever was typed while the call ran is still an edit.
        form.reset(differing(form.values, sent.current));
        announce(t('editor.saved'));
      },
    },
  );
  const values = { ...restaurant, ...form.values };

  return {
    ...form,
    values,
    field: (name) => ({ ...form.field(name), value: values[name] }),
    text: (name) => ({ ...form.text(name), value: String(values[name] ?? '') }),
    dirty: Object.keys(differing(form.values, restaurant ?? {})).length > 0,
    firstFault: () => check(form.values).error?.issues[0].path[0],
  };
}
