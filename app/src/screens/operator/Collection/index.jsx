import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { collectionInput } from '#rules/inputs/restaurant.js';
import { PURPOSES } from '#rules/vocabulary.js';
import { Card, Columns, EmptyState, IconButton, Stack, TextField } from '../../../components';
import { LeaveGuard, SubmitBar, TermField, WriteDialog } from '../../../forms';
import { useForm, useWrite } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { useAllCollections } from '../shared/requests';
import { Candidates, Members } from './Members';

const BLANK = { title: '', purpose: '', restaurants: [], restaurantIds: [] };

function CollectionForm({ collection, onDone }) {
  const { t } = useTranslation();
  const { id, title, purpose, restaurantIds } = collection;
  const [members, setMembers] = useState(collection.restaurants);
  const [deleting, setDeleting] = useState(false);
  const url = id ? `/collections/${id}` : '/collections';
  const form = useForm(collectionInput, {
    defaultValues: { title, purpose, restaurantIds },
    request: (data) => ({ method: id ? 'put' : 'post', url, data }),
    onSuccess: onDone,
  });
  const removal = useWrite(() => ({ method: 'delete', url }), { onSuccess: onDone });

  function changeMembers(next) {
    setMembers(next);
    form.set(
      'restaurantIds',
      next.map((restaurant) => restaurant.id),
    );
  }

  return (
    <Page
      title={t(id ? 'operator.collections.edit' : 'operator.collections.add')}
      headerAction={
        id && (
          <IconButton
            frosted
            icon="trash-outline"
            label={t('operator.collections.delete')}
            onPress={() => setDeleting(true)}
          />
        )
      }
      actions={<SubmitBar form={form} fields={['title', 'purpose']} label={t('common.save')} />}
    >
      <Columns>
        <Stack>
          <Card>
            <TextField {...form.text('title')} label={t('editor.fields.title')} />
            <TermField
              {...form.field('purpose')}
              vocabulary={PURPOSES}
              label={t('editor.fields.purpose')}
              ownLabel={t('operator.collections.ownPurpose')}
            />
          </Card>
          <Members members={members} onChange={changeMembers} />
        </Stack>
        <Candidates members={members} onChange={changeMembers} />
      </Columns>
      <LeaveGuard unsaved={form.dirty} />
      <WriteDialog
        write={removal}
        visible={deleting}
        tone="danger"
        icon="trash-outline"
        title={t('operator.collections.deleteTitle', { name: title })}
        text={t('operator.collections.deleteText')}
        confirmLabel={t('editor.delete')}
        onClose={() => setDeleting(false)}
      />
    </Page>
  );
}

export function CollectionScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const query = useAllCollections();
  const [done, setDone] = useState(false);
  const collection =
    params.id === 'new' ? BLANK : query.data?.items.find(({ id }) => id === params.id);

  // The form goes first, or it would ask whether to discard what has just been saved.
  useEffect(() => {
    if (done) navigation.popTo('Collections');
  }, [done, navigation]);

  if (collection && !done) {
    return <CollectionForm collection={collection} onDone={() => setDone(true)} />;
  }
  return (
    <Page title={t('operator.collections.edit')} query={query}>
      {!done && <EmptyState icon="albums-outline" title={t('errors.not_found')} />}
    </Page>
  );
}
