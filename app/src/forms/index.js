// Parts of forms that several screens share and that, unlike components, use services.
export { FormSheet } from './FormSheet';
export { LeaveGuard } from './LeaveGuard';
export { PhotosField } from './PhotosField/PhotosField';
export { usePhotoUploads } from './PhotosField/usePhotoUploads';
export { RestaurantBasics } from './RestaurantBasics';
export { SubmitBar } from './SubmitBar';
export { ChoiceField, TermField, VocabularyField } from './TermFields';
export { WriteDialog } from './WriteDialog';
