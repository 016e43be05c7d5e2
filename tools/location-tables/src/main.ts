import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildCityRows } from './buildCityRows';
import { buildFrenchRows } from './buildFrenchRows';
import { buildGeoLiteRows, buildSwissRows } from './buildPostalRows';
import { encodeTable } from './encodeTable';
import { readGeoLiteData } from './geoLite';
import { readGeoNamesPlaces } from './geoNames';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../assets/locations');

const places = readGeoNamesPlaces();
const { frenchNameByGeoNamesId, postalCodes } = readGeoLiteData();

/** Returns the French name of the city in a zone's identifier: "Bruxelles" for Europe/Brussels. */
function getTimeZoneCity(timeZone: string): string {
  if (timeZone === 'Indian/Reunion') {
    return 'La Réunion';
  }
  const cityName = path.posix.basename(timeZone).replaceAll('_', ' ');
  const city = places.find(
    (place) => place.timeZone === timeZone && place.asciiName === cityName,
  );
  return city ? (frenchNameByGeoNamesId.get(city.id) ?? city.name) : cityName;
}

const tables = {
  cities: buildCityRows(places, frenchNameByGeoNamesId),
  'postal-codes-be': buildGeoLiteRows('BE', postalCodes, places),
  'postal-codes-ca': buildGeoLiteRows('CA', postalCodes, places),
  'postal-codes-ch': buildSwissRows(),
  'postal-codes-fr': buildFrenchRows(places, postalCodes),
  'postal-codes-lu': buildGeoLiteRows('LU', postalCodes, places),
};

for (const [tableName, rows] of Object.entries(tables)) {
  const json = JSON.stringify(encodeTable(rows, getTimeZoneCity));
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${tableName}.json`), `${json}\n`);
  console.log(`${tableName}: ${rows.length} rows, ${json.length} characters`);
}
