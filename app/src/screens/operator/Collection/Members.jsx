import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { COLLECTION_LIMITS } from '#rules/restaurants.js';
import {
  Button,
  IconButton,
  ListRow,
  Notice,
  QueryState,
  Section,
  SectionCard,
  Text,
} from '../../../components';
import { useErrorText, usePagedRead } from '../../../hooks';
import { dotted } from '../../../utils/format';
import { RestaurantSearch } from '../shared/RestaurantSearch';

const movedUp = (list, index) => [
  ...list.slice(0, index - 1),
  list[index],
  list[index - 1],
  ...list.slice(index + 1),
];

export function Members({ members, onChange }) {
  const { t } = useTranslation();
  return (
    <SectionCard title={t('operator.collections.members')}>
      {members.length === 0 && <ListRow label={t('operator.collections.noMembers')} />}
      {members.map(({ id, name, region, status = 'live' }, index) => (
        <ListRow
          key={id}
          label={name}
          detail={dotted(region, status !== 'live' && t(`operator.status.${status}`))}
        >
          {index > 0 && (
            <IconButton
              icon="arrow-up"
              label={t('operator.collections.moveUp', { name })}
              onPress={() => onChange(movedUp(members, index))}
            />
          )}
          <IconButton
            icon="close"
            label={t('editor.remove', { name })}
            onPress={() => onChange(members.filter((member) => member.id !== id))}
          />
        </ListRow>
      ))}
    </SectionCard>
  );
}

/** The live restaurants that are not yet members, found as a diner would find them. */
export function Candidates({ members, onChange }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [q, setQ] = useState('');
  const query = usePagedRead('/restaurants', { params: { q, limit: 10 } });
  const found = query.items.filter(({ id }) => !members.some((member) => member.id === id));
  const most = COLLECTION_LIMITS.restaurants;

  if (members.length >= most) return <Notice text={t('operator.collections.full', { most })} />;

  const results = () =>
    found.length === 0 ? (
      !query.hasNextPage && (
        <Text>{t(`operator.collections.${q ? 'noMatch' : 'noCandidates'}`)}</Text>
      )
    ) : (
      <SectionCard>
        {found.map((restaurant) => (
          <ListRow key={restaurant.id} label={restaurant.name} detail={restaurant.region}>
            <IconButton
              icon="add-circle-outline"
              label={t('operator.collections.addMember', { name: restaurant.name })}
              onPress={() => onChange([...members, restaurant])}
            />
          </ListRow>
        ))}
      </SectionCard>
    );

  return (
    <Section title={t('operator.collections.candidates')}>
      <RestaurantSearch onSearch={setQ} />
      <QueryState query={query} errorText={errorText(query.error)}>
        {results}
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('operator.collections.more')}
          busy={query.isFetchingNextPage}
          onPress={query.loadMore}
        />
      )}
    </Section>
  );
}
