export { ReplayScreen as default } from '../../features/history/replay/replay-screen';
