// A sixth of the size: Latin and the common Hangul syllables. The system font draws the rest.
export const fontFiles = {
  'Pretendard-Regular': require('./Pretendard-Regular.subset.woff2'),
  'Pretendard-Bold': require('./Pretendard-Bold.subset.woff2'),
};
