import './platform/polyfills';
import {createApp} from './app/createApp';
import {createPhoneServices} from './platform/createPhoneServices';
import {createPhoneNavigator} from './platform/navigation/createPhoneNavigator';

const navigator = createPhoneNavigator();
navigator.start(createApp(createPhoneServices(navigator)));
