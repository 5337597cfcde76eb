module.exports = {
  name: 'Kerfbench',
  slug: 'kerfbench',
  version: require('../package.json').version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'light',
  ios: { supportsTablet: true },
  extra: { apiPort: process.env.PORT ?? '3000' },
};
