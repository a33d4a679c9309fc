import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmDialog,
  Notice,
  PhotoViewer,
  Picture,
  Row,
  Touchable,
} from '../../components';
import { useOnline } from '../../hooks';
import { photoUrl } from '../../services/server';
import { styles } from './reviewStyles';
import { useSavePhoto } from './useSavePhoto';

const OUTCOME_TONES = { saved: 'success', refused: 'warning', failed: 'danger' };

function SavingViewer(viewer) {
  const { t } = useTranslation();
  const online = useOnline();
  const { step, start, agree, decline } = useSavePhoto(viewer.uris[viewer.index]);
  return (
    <PhotoViewer
      {...viewer}
      action={
        <Button
          icon="download-outline"
          label={t('reviews.save.action')}
          busy={step === 'saving'}
          disabled={!online}
          onPress={start}
        />
      }
    >
      {OUTCOME_TONES[step] && (
        <Notice tone={OUTCOME_TONES[step]} text={t(`reviews.save.${step}`)} />
      )}
      <ConfirmDialog
        visible={step === 'explaining'}
        tone="info"
        icon="download-outline"
        title={t('reviews.save.askTitle')}
        text={t('reviews.save.askText')}
        confirmLabel={t('reviews.save.askConfirm')}
        onConfirm={agree}
        onClose={decline}
      />
    </PhotoViewer>
  );
}

const OpenPhoto = createContext(null);

/** Put it round a list of reviews: turning the phone rebuilds the rows, but leaves this open. */
export function ReviewPhotoHost({ children }) {
  const [opened, setOpened] = useState(null);
  return (
    <OpenPhoto value={setOpened}>
      {children}
      {opened && (
        <SavingViewer
          uris={opened.photos.map((path) => photoUrl(path))}
          index={opened.index}
          onIndex={(index) => setOpened({ ...opened, index })}
          onClose={() => setOpened(null)}
        />
      )}
    </OpenPhoto>
  );
}

export function ReviewPhotos({ photos }) {
  const { t } = useTranslation();
  const open = useContext(OpenPhoto);
  if (!open) {
    return (
      <ReviewPhotoHost>
        <ReviewPhotos photos={photos} />
      </ReviewPhotoHost>
    );
  }
  return (
    <Row wrap>
      {photos.map((path, index) => (
        <Touchable
          key={path}
          label={t('reviews.photo', { number: index + 1, total: photos.length })}
          onPress={() => open({ photos, index })}
        >
          <Picture uri={photoUrl(path, 'small')} icon="image-outline" style={styles.thumbnail} />
        </Touchable>
      ))}
    </Row>
  );
}
