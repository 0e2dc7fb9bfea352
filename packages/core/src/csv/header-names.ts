import type { ImportField, ImportKind } from '../contract';
import { foldText } from '../text';

/** "Follow Up *", "follow_up" and "Follow-up (YYYY-MM-DD)" are one header. */
export const headerKey = (header: string) =>
  foldText(header.slice(0, 100))
    .replace(/(?<=.)\(.*\)/, '')
    .replace(/[^\p{L}\p{N}]/gu, '');

const keys = (names: string) => names.split(', ').map(headerKey);

const AREA = keys('area, locality');
const TOWN = keys('city, town');
const POSTCODE = keys('postcode, postal code, zip, zip code, pin code');

/** Beside one of these, a column headed "address" holds only the street. */
export const LOCALITY_KEYS = [...AREA, ...TOWN, ...POSTCODE];

/** Values that other programs split over columns. The first part and one more must be present. */
export const JOINED_COLUMNS = [
  {
    key: 'joined-name',
    parts: [
      keys('first name, given name, forename'),
      keys('middle name'),
      keys('last name, surname, family name'),
    ],
  },
  {
    key: 'joined-address',
    parts: [
      keys('address, street, street address, address 1, address line 1'),
      keys('address 2, address line 2'),
      AREA,
      TOWN,
      keys('state, region, province, county'),
      POSTCODE,
      keys('country'),
    ],
  },
];

export const PHONE_KEYS = keys(
  'phone, phone number, phone no, mobile, mobile number, mobile no, mobile phone, cell, cell phone, telephone, ' +
    'telephone number, tel, contact number, contact no, work phone, phone work, business phone, phone 1, ' +
    'phone 2, home phone, phone home, other phone, phone other',
);
const PHONE = ['any-phone', ...PHONE_KEYS];

/** The headers that each field is guessed from, the surest first. */
export const HEADER_KEYS: Record<ImportKind, Partial<Record<ImportField, string[]>>> = {
  customers: {
    name: [
      ...keys('name, customer name, client name, customer, client, full name'),
      'joined-name',
      ...keys('company name, business name, shop name, store name, account name, company, business, shop'),
      ...keys('organisation, organization, contact name'),
    ],
    phone: PHONE,
    address: [
      ...keys('address, full address'),
      'joined-address',
      ...keys('street address, street, address 1, address line 1, area'),
    ],
    tag: keys('tag, status tag, customer status, status, stage'),
    assignee_code: keys('assignee code, employee code, rep code, staff code, assignee, assigned to'),
    follow_up: keys('follow up, follow up date, next follow up, next follow up date, follow up on'),
    lat: keys('lat, latitude'),
    lng: keys('lng, longitude, lon, long'),
  },
  employees: {
    name: [
      ...keys('name, employee name, staff name, full name'),
      'joined-name',
      ...keys('employee, first name'),
    ],
    phone: PHONE,
    code: keys(
      'code, employee code, staff code, emp code, employee id, staff id, emp id, employee number, employee no, ' +
        'staff number, staff no, payroll number, id',
    ),
  },
};
