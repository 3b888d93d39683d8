export { AlertDeviceScreen as default } from '../../../features/receivers/alert-device-screen';
