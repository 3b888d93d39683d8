export { HistorySettingsScreen as default } from '../../../features/history/history-settings-screen';
