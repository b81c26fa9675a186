const { withGradleProperties } = require('expo/config-plugins');

// Android limits AsyncStorage to 6 MB by default; the content of one large event exceeds that.
const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

module.exports = function withAsyncStorageSize(expoConfig) {
  return withGradleProperties(expoConfig, (config) => {
    config.modResults = [...config.modResults.filter(({ key }) => key !== SIZE_PROPERTY.key), SIZE_PROPERTY];
    return config;
  });
};
