import { buildRecord } from '../recordFactory';

const ITEMS = [
  { name: 'Receiver pack', category: 'batteries', quantity: 2, location: 'Pit bag, top drawer' },
  { name: 'Shorty LiPo 4400', category: 'batteries', quantity: 3, location: 'LiPo safe' },
  { name: 'Steering servo', category: 'electronics', quantity: 1, location: 'Spares box' },
  { name: 'Glow plugs P3', category: 'engines', quantity: 0, location: 'Starter box' },
  { name: 'Soft pin tires', category: 'tires', quantity: 8, location: 'Tire bag' },
  { name: 'Front arms', category: 'parts', quantity: 4, location: 'Spares box' },
  { name: 'Fuel 25%', category: 'fluids', quantity: 2, location: 'Shed' },
  { name: 'Glow igniter', category: 'tools', quantity: 1, location: 'Starter box' },
];

export const buildGearRecords = ({ seasonCount, countsPerSeason }) => ({
  gearItems: Array.from({ length: countsPerSeason.gearItems * seasonCount }, (_, index) => {
    const item = ITEMS[index % ITEMS.length];
    const copyNumber = Math.floor(index / ITEMS.length) + 1;
    return buildRecord('gearItems', {
      ...item,
      name: copyNumber > 1 ? `${item.name} #${copyNumber}` : item.name,
    });
  }),
});
