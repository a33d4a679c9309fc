import { addListed } from '../../server/test/support/search.js';

export const searchBox = (page) =>
  page.getByRole('searchbox', { name: 'Search restaurants' }).filter({ visible: true }).last();

/** The restaurant cards on the screen in front. Each shows a price band. */
export const cards = (scope) => scope.getByRole('button', { name: /· .*₩/ });

/** Four restaurants, of which only Sushi Haneul is in Seongsu, has valet and suits a date. */
export const addNeighbourhood = (server) =>
  addListed(server, [
    {
      valet: true,
      purposes: ['date'],
      programs: ['Lunch omakase'],
      tableTypes: ['bar', 'hall'],
      ratingAvg: 4.8,
      reviewCount: 12,
    },
    {
      name: 'Noodle Corner',
      cuisine: 'noodles',
      priceBand: 1,
      purposes: ['date'],
      lat: 37.541,
      lng: 127.049,
    },
    {
      name: 'Grill House',
      cuisine: 'barbecue',
      valet: true,
      purposes: ['family'],
      lat: 37.5446,
      lng: 127.0559,
    },
    {
      name: 'Osteria Namu',
      region: 'Hannam',
      cuisine: 'italian',
      valet: true,
      purposes: ['date'],
      lat: 37.534,
      lng: 126.98,
    },
  ]);
