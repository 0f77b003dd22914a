import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/App';
import { keepOfflineCopy } from './src/config/offline-copy';

void preventAutoHideAsync();
registerRootComponent(App);
keepOfflineCopy();
