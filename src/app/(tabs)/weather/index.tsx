export { WeatherScreen as default } from '../../../features/weather/weather-screen';
