import { Platform } from 'react-native';

export interface DataSource {
  title: string;
  attribution: string;
  url?: string;
}

export const DATA_SOURCES: readonly DataSource[] = [
  {
    title: 'Drones',
    attribution:
      'Remote ID broadcasts (ASTM F3411) received over Bluetooth. Broadcasts are not verified.',
  },
  { title: 'Aircraft', attribution: 'ADS-B and TIS-B reports from your own GDL-90 receiver.' },
  {
    title: 'Airspace, airports and obstructions',
    attribution: 'Federal Aviation Administration, with its UAS Facility Maps. United States only.',
    url: 'https://www.faa.gov/air_traffic/flight_info/aeronav/',
  },
  {
    title: 'Temporary flight restrictions',
    attribution: 'Federal Aviation Administration.',
    url: 'https://tfr.faa.gov/',
  },
  {
    title: 'Forecast',
    attribution: 'Weather data by Open-Meteo.com, licensed under CC BY 4.0.',
    url: 'https://open-meteo.com/',
  },
  {
    title: 'Next-hour precipitation',
    attribution: 'Pirate Weather where the Weather tab credits it, otherwise Open-Meteo.',
    url: 'https://pirateweather.net/',
  },
  {
    title: 'Weather alerts and METARs',
    attribution: 'NOAA National Weather Service and Aviation Weather Center.',
    url: 'https://www.weather.gov/',
  },
  {
    title: 'Topo maps',
    attribution: 'U.S. Geological Survey, National Geospatial Program.',
    url: 'https://www.usgs.gov/programs/national-geospatial-program',
  },
  {
    title: 'Standard, satellite and hybrid maps',
    attribution: Platform.OS === 'ios' ? 'Apple Maps.' : 'Google Maps.',
  },
  {
    title: 'Sea level model',
    attribution: 'EGM96, by NASA and the National Geospatial-Intelligence Agency.',
  },
];
