export const fontFiles = {
  'Pretendard-Regular': require('./Pretendard-Regular.otf'),
  'Pretendard-Bold': require('./Pretendard-Bold.otf'),
};
