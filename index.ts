import { createNativeServices } from './src/platform/create-native-services';
import { registerApp } from './src/register-app';

registerApp(createNativeServices());
