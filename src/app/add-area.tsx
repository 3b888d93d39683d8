export { AddAreaScreen as default } from '../features/offline/add-area/add-area-screen';
