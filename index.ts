import './services/database/openEarly';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { registerBackgroundWork } from './store/background';

registerBackgroundWork();
registerRootComponent(App);
