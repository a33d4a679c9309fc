export const getPermissionsAsync = jest.fn(async () => ({ status: 'undetermined' }));
export const requestPermissionsAsync = jest.fn(async () => ({ status: 'granted' }));
export const Asset = { create: jest.fn(async () => {}) };
