import { getSuggestedKeys } from './suggestions';

describe('getSuggestedKeys', () => {
  it('leaves out the items that the zone has', () => {
    const zoneItems = ['meter.electricity', 'meter.water', 'meter.gas'].map((templateKey) => ({ templateKey }));

    expect(getSuggestedKeys('home', zoneItems)).toEqual(['meter.heating']);
  });

  it('suggests room surfaces for a zone of a home without template items', () => {
    expect(getSuggestedKeys('home', [{ templateKey: null }])).toContain('room.walls');
  });

  it('suggests nothing for a zone of a vehicle without template items', () => {
    expect(getSuggestedKeys('vehicle', [{ templateKey: null }])).toEqual([]);
  });
});
