import { useRead } from '../../../hooks';

export const useAllCollections = () => useRead('/collections/all');
