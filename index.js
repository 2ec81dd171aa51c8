// First, because uuid needs crypto.getRandomValues and Hermes has none.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import app from './app.json';
import {App} from './src/App.jsx';
import {createDevice} from './src/device/index.js';

const device = createDevice();

const Gyeol = () => <App device={device} />;

AppRegistry.registerComponent(app.name, () => Gyeol);
