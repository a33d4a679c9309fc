import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules/limits.js';
import { Card, Columns, PillStrip } from '../../../components';
import {
  LeaveGuard,
  PhotosField,
  RestaurantBasics,
  SubmitBar,
  usePhotoUploads,
} from '../../../forms';
import { Page } from '../../../navigation/Page';
import { useOwnRestaurant } from '../desk';
import { BestDishes } from './BestDishes';
import { Deals } from './Deals';
import { Details } from './Details';
import { Hours } from './Hours';
import { Programs } from './Programs';
import { useProfileForm } from './useProfileForm';

/** The tabs, and the form's fields on each. Programs and deals save by themselves. */
const TABS = {
  profile: ['photos', 'name', 'cuisine', 'priceBand', 'region', 'address', 'lat', 'lng'],
  details: ['purposes', 'amenities', 'corkageFeeKrw', 'avgSeatMinutes'],
  hours: ['hours'],
  menu: ['bestDishes'],
  deals: [],
};

export function EditorScreen() {
  const { t } = useTranslation();
  const query = useOwnRestaurant();
  const form = useProfileForm(query.data);
  const [tab, setTab] = useState('profile');
  const photos = form.field('photos');
  const uploads = usePhotoUploads({
    ...photos,
    value: photos.value ?? [],
    max: LIMITS.restaurantPhotos,
  });

  function save() {
    const fault = form.firstFault();
    setTab(Object.keys(TABS).find((name) => TABS[name].includes(fault)) ?? tab);
    form.submit();
  }

  return (
    <Page
      title={t('editor.title')}
      subtitle={query.data?.name}
      query={query}
      bodyKey={tab}
      toolbar={
        <PillStrip
          label={t('editor.parts')}
          options={Object.keys(TABS).map((value) => ({ value, label: t(`editor.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
      actions={
        (TABS[tab].length > 0 || form.dirty) && (
          <SubmitBar
            form={form}
            fields={Object.values(TABS).flat()}
            label={t(uploads.busy ? 'photos.uploading' : 'editor.save')}
            disabled={!form.dirty || uploads.busy}
            onPress={save}
          />
        )
      }
    >
      {(restaurant) => (
        <>
          {tab === 'profile' && (
            <>
              <Card>
                <PhotosField
                  cover
                  label={t('editor.fields.photos')}
                  hint={t('editor.photosHint')}
                  uploads={uploads}
                />
              </Card>
              <RestaurantBasics form={form} />
            </>
          )}
          {tab === 'details' && <Details form={form} />}
          {tab === 'hours' && <Hours {...form.field('hours')} />}
          {tab === 'menu' && (
            <Columns>
              <BestDishes form={form} />
              <Programs programs={restaurant.programs} />
            </Columns>
          )}
          {tab === 'deals' && <Deals restaurant={restaurant} />}
          <LeaveGuard unsaved={form.dirty || uploads.pending.length > 0} />
        </>
      )}
    </Page>
  );
}
