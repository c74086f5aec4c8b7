const resolveForReanimated = require('react-native-reanimated/jest/resolver');

const NODE_BUILD_PATTERN = /^(@?firebase|lucide-react-native|@google-cloud|@grpc)/;
const SERVER_PACKAGE_PATTERN =
  /node_modules\/(firebase-admin|google-|@google-cloud|@grpc|gaxios|jwks-rsa)/;

/** Firebase Auth keeps its React Native build; the Node builds of the rest reach the emulators. */
module.exports = function resolveModule(request, options) {
  if (request === '@firebase/auth') {
    return options.defaultResolver(request, {...options, conditions: ['react-native', 'require']});
  }
  if (NODE_BUILD_PATTERN.test(request) || SERVER_PACKAGE_PATTERN.test(options.basedir)) {
    return options.defaultResolver(request, {...options, conditions: ['node', 'require']});
  }
  return resolveForReanimated(request, options);
};
