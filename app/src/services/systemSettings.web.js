/** A page cannot open its browser's settings. It picks photos and shows its dialogs unasked. */
export const systemSettings = {
  covers: (permission) => permission === 'location',
  open: null,
};
