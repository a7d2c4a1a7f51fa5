// Android limits AsyncStorage to 6 MB by default, and ten seasons of records take about 35 MB.
const { AndroidConfig } = require('expo/config-plugins');

const MAX_STORAGE_MEGABYTES = 512;

module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [
    {
      propName: 'AsyncStorage_db_size_in_MB',
      propValueGetter: () => String(MAX_STORAGE_MEGABYTES),
    },
  ],
  'withAsyncStorageSize',
);
