// First, because uuid and Firestore need crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createNativeDependencies} from './src/native/createNativeDependencies';

// Created once per process. During a drive Android can destroy and recreate the activity, and with
// it the root component, while the services that belong to this object keep running.
const dependencies = createNativeDependencies();

function Root() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => Root);
