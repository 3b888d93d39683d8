/** The address of a uAvionix skyAlert on its own Wi-Fi. The app config permits cleartext HTTP to it. */
export const SKY_ALERT_HOST = '192.168.4.1';
