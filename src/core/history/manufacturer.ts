/** The codes that ICAO has issued, as they appear in declarations of compliance to the FAA. */
const MANUFACTURERS_BY_CODE: Partial<Record<string, string>> = {
  1581: 'DJI',
  1587: 'AgEagle',
  1588: 'Parrot',
  1596: 'Dronetag',
  1607: 'Wingcopter',
  1633: 'Wing',
  1634: 'ACSL',
  1635: 'Wing',
  1656: 'Quantum-Systems',
  1663: 'Wing',
  1668: 'Skydio',
  1701: 'Percepto',
  1728: 'Sony',
  1744: 'Wingtra',
  1748: 'Autel',
  1767: 'Teledyne FLIR',
  1786: 'Amazon Prime Air',
  1787: 'BlueMark',
  1791: 'Inspired Flight',
  1792: 'uAvionix',
  1809: 'Aerobits',
  1810: 'Matternet',
  1817: 'Freefly',
  1839: 'Teal',
  1849: 'Spektrum',
  1863: 'XAG',
  1865: 'Holy Stone',
  1869: 'Ruko',
  1873: 'Zipline',
  1886: 'Flytrex',
  1893: 'Pierce Aerospace',
  1907: 'Anzu',
  1910: 'Potensic',
  1914: 'BRINC',
  1971: 'FIMI',
  1973: 'FrSky',
  2095: 'Zero Zero Robotics',
};

/** CTA-2063-A: a manufacturer code, a hexadecimal length, then that many characters. */
const SERIAL_NUMBER_PATTERN = /^(\w{4})([1-9A-F])([0-9A-Z]+)$/;

/** For a drone with an add-on Remote ID module, the result is the manufacturer of the module. */
export function findManufacturer(uasId: string | null): string | null {
  const [, code = '', length = '', serial = ''] = SERIAL_NUMBER_PATTERN.exec(uasId ?? '') ?? [];
  return serial.length === parseInt(length, 16) ? (MANUFACTURERS_BY_CODE[code] ?? null) : null;
}
