// css-interop skips component registration when NODE_ENV is "test".
require('react-native-css-interop/dist/runtime/components');
const { injectData } = require('react-native-css-interop/dist/runtime/native/styles');

injectData(require('../../.expo/test-styles.json'));
