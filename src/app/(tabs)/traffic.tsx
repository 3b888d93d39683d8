export { TrafficScreen as default } from '../../features/traffic/traffic-screen';
