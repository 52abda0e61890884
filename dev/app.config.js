module.exports = {
  name: 'Handseal',
  slug: 'handseal',
  scheme: 'handseal',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
};
