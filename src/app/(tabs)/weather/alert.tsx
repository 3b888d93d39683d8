export { WeatherAlertScreen as default } from '../../../features/weather/weather-alert-screen';
