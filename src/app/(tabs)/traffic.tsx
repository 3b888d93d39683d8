export { TrafficTabScreen as default } from '../../features/traffic/traffic-screen';
