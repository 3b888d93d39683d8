export { FindingScreen as default } from '../../../features/preflight/details/finding-screen';
