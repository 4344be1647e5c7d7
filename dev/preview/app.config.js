const { version } = require('../../package.json');

module.exports = {
  name: 'Gingham',
  slug: 'gingham-preview',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { favicon: '../../assets/favicon.png' },
  extra: {
    apiUrl: process.env.API_URL ?? 'http://localhost:3000',
    contactEmail: 'contact@example.com',
    // The east end of Golden Gate Park: the only area for which the preview has street tiles.
    defaultCenter: { lat: 37.77, lng: -122.458 },
    hasMapKey: { ios: false, android: false },
  },
};
