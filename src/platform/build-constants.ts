// Values that the app and its native configuration (app.config.ts) must agree on.

/** The address of a uAvionix skyAlert on its own Wi-Fi. */
export const SKY_ALERT_HOST = '192.168.4.1';

/** The database of the history and the sightings. */
export const DATABASE_NAME = 'drone-airspace';
