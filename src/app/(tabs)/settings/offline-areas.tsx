export { OfflineAreasScreen as default } from '../../../features/offline/list/offline-areas-screen';
