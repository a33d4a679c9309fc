/** Phones tell screen readers the language themselves. */
export const setPageLanguage = () => {};
