import 'intl-pluralrules';
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { parseApiUrl } from './src/config/environment';
import { createNativeServices } from './src/services/native';

void preventAutoHideAsync();

const services = createNativeServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL, !__DEV__));

registerRootComponent(() => createElement(App, { services }));
