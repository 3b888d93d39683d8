export { PreflightScreen as default } from '../../../features/preflight/preflight-screen';
