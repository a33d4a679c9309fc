import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PHOTO_LIMITS } from '#rules/photos.js';
import { Button, ConfirmDialog, Field, Icon, Notice, Row, Text, Touchable } from '../../components';
import { useOnline } from '../../hooks';
import { photoUrl } from '../../services/server';
import { colors, tones } from '../../theme';
import { CornerButton, PhotoTile } from './PhotoTile';
import { styles } from './styles';

function Progress({ failed }) {
  const { t } = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.veil]}>
      {failed ? (
        <Icon name="alert-circle" size={28} color={tones.danger.fill} />
      ) : (
        <ActivityIndicator aria-label={t('photos.uploading')} color={colors.card} />
      )}
    </View>
  );
}

function Failure({ uploads }) {
  const { t } = useTranslation();
  const { error } = uploads.pending.find((photo) => photo.error);
  const figures = { megabytes: PHOTO_LIMITS.bytes / 1e6, perDay: PHOTO_LIMITS.perDay };
  return (
    <Notice
      tone="danger"
      title={t('photos.failed')}
      text={t([`errors.${error.code}`, 'errors.internal'], figures)}
    >
      {![400, 413].includes(error.status) && (
        <Button compact variant="outline" label={t('photos.retry')} onPress={uploads.retry} />
      )}
    </Notice>
  );
}

/** Draws a `usePhotoUploads`. With `cover`, any photo can be made the first. */
export function PhotosField({ label, hint, uploads, cover }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { value, pending, room, max, notice } = uploads;
  const addColor = online ? colors.link : colors.secondary;
  const named = (number) => ({
    label: t('photos.photo', { number }),
    removeLabel: t('photos.remove', { number }),
  });

  return (
    <Field label={label} hint={hint} error={uploads.error}>
      <Row wrap>
        {value.map((url, index) => (
          <PhotoTile
            key={url}
            uri={photoUrl(url, 'small')}
            onRemove={() => uploads.remove(url)}
            {...named(index + 1)}
          >
            {cover && index > 0 && (
              <CornerButton
                icon="star-outline"
                corner="bottomLeft"
                label={t('photos.makeCover', { number: index + 1 })}
                onPress={() => uploads.moveToFront(url)}
              />
            )}
          </PhotoTile>
        ))}
        {pending.map((photo, index) => (
          <PhotoTile
            key={photo.uri}
            uri={photo.uri}
            onRemove={() => uploads.discard(photo)}
            {...named(value.length + index + 1)}
          >
            <Progress failed={Boolean(photo.error)} />
          </PhotoTile>
        ))}
        {room > 0 && (
          <Touchable
            label={t('photos.add')}
            disabled={!online}
            onPress={uploads.pick}
            style={styles.add}
          >
            <Icon name="camera-outline" size={24} color={addColor} />
            <Text variant="caption" color={addColor}>
              {t('photos.add')}
            </Text>
          </Touchable>
        )}
      </Row>
      {uploads.failed && <Failure uploads={uploads} />}
      {notice && <Notice tone="warning" text={t(`photos.${notice}`, { max })} />}
      <ConfirmDialog
        visible={uploads.explaining}
        tone="info"
        icon="images-outline"
        title={t('photos.askTitle')}
        text={t('photos.askText')}
        confirmLabel={t('photos.askConfirm')}
        onConfirm={() => uploads.answer(true)}
        onClose={() => uploads.answer(false)}
      />
    </Field>
  );
}
