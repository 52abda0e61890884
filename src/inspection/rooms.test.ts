import { createRoomSchema, suggestRoomName } from './rooms';

describe('suggestRoomName', () => {
  it.each([
    [[], 'Bedroom'],
    [['Bedroom'], 'Bedroom 2'],
    [['Bedroom 1', 'Bedroom 2'], 'Bedroom 3'],
  ])('follows %j with %s', (takenNames, expectedName) => {
    expect(suggestRoomName('bedroom', takenNames)).toBe(expectedName);
  });
});

describe('createRoomSchema', () => {
  it.each([' kitchen ', 'Ku\u0308che', '  '])('rejects the taken or blank name "%s"', (name) => {
    expect(createRoomSchema(['Kitchen', 'Küche']).safeParse({ name }).success).toBe(false);
  });
});
