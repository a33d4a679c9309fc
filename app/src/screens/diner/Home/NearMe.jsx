import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { areaOf, metresBetween } from '#rules/places.js';
import {
  ConfirmDialog,
  ListRow,
  QueryState,
  Section,
  SectionCard,
  Text,
} from '../../../components';
import { useErrorText, useOnline, useRead } from '../../../hooks';
import { locationPermission } from '../../../services/location';
import { ListedRestaurant } from '../shared/ListedRestaurant';
import { useWhereabouts } from '../shared/useWhereabouts';
import { Strip } from './Strip';

const SHOWN = 10;

function Invitation() {
  const { t } = useTranslation();
  const [explaining, setExplaining] = useState(false);
  return (
    <>
      <SectionCard>
        <ListRow
          icon="navigate-outline"
          label={t('home.locate')}
          onPress={() => setExplaining(true)}
        />
      </SectionCard>
      <ConfirmDialog
        visible={explaining}
        tone="info"
        icon="navigate"
        title={t('home.locateTitle')}
        text={t('home.locateText')}
        confirmLabel={t('home.locateConfirm')}
        onClose={() => setExplaining(false)}
        onConfirm={() => {
          setExplaining(false);
          locationPermission.request();
        }}
      />
    </>
  );
}

function Nearest({ position }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const online = useOnline();
  const query = useRead(`/areas/${areaOf(position)}/restaurants`);
  const nearerFirst = (a, b) => metresBetween(position, a) - metresBetween(position, b);
  if (!online && !query.data) return null;

  return (
    <Section title={t('home.nearMe')}>
      <QueryState query={query} errorText={errorText(query.error)}>
        {({ items }) =>
          items.length === 0 ? (
            <Text>{t('home.noneNear')}</Text>
          ) : (
            <Strip label={t('home.nearMe')}>
              {[...items]
                .sort(nearerFirst)
                .slice(0, SHOWN)
                .map((restaurant) => (
                  <ListedRestaurant key={restaurant.id} tile restaurant={restaurant} />
                ))}
            </Strip>
          )
        }
      </QueryState>
    </Section>
  );
}

export function NearMe() {
  const { permission, position } = useWhereabouts();
  if (permission === 'undetermined') return <Invitation />;
  return position && <Nearest position={position} />;
}
