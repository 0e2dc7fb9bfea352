import { customerFieldsSchema, latitudeSchema, longitudeSchema, type Tag } from '../contract';
import { foldCode, foldText } from '../text';
import { bySchema, degreesRule, type RowReader } from './cells';
import { countryCodeOf } from './countries';
import { dateReader } from './dates';
import { draftRows, review, type Draft } from './draft';
import { quoted } from './errors';
import { phoneReader } from './phones';
import { readSheet, type ImportOptions } from './sheet';

export type CustomerValues = {
  name: string;
  phone: string | null;
  address: string | null;
  tag: Tag;
  assignee_code: string | null;
  follow_up: string | null;
  lat: number | null;
  lng: number | null;
};

const fields = customerFieldsSchema.shape;
const readLatitude = degreesRule(latitudeSchema, 'NS');
const readLongitude = degreesRule(longitudeSchema, 'EW');
const NO_PIN = { lat: null, lng: null };

function readPin(reader: RowReader) {
  if (!reader.has('lat') && !reader.has('lng')) return NO_PIN;
  const pin = { lat: reader.required('lat', readLatitude), lng: reader.required('lng', readLongitude) };
  if (pin.lat !== 0 || pin.lng !== 0) return pin;
  reader.warnings.push('The position 0, 0 stands for an unknown place, so this customer has no pin.');
  return NO_PIN;
}

export function readCustomers(
  bytes: Uint8Array,
  { country, chosen }: ImportOptions = {},
): Draft<CustomerValues> {
  const sheet = readSheet('customers', bytes, chosen);
  const readDate = dateReader(sheet.rows.filter((row) => !row.problem).map((row) => row.cell('follow_up')));
  const readPhone = phoneReader(sheet.rows, (row) => countryCodeOf(row.country) ?? country);

  return draftRows(sheet, (reader) => {
    const name = reader.required('name', (text) => bySchema(fields.name, text));
    const rest = {
      phone: reader.optional('phone', readPhone(reader)),
      address: reader.optional('address', (text) => bySchema(fields.address, text)),
      tag: reader.optional('tag', (text) => bySchema(fields.tag, text.toLowerCase())) ?? 'lead',
      assignee_code: reader.optional('assignee_code', (text) => text),
      follow_up: reader.optional('follow_up', readDate),
      ...readPin(reader),
    };
    return name === null ? null : { name, ...rest };
  });
}

interface Identity {
  name: string;
  phone: string | null;
}

const identityKey = ({ name, phone }: Identity) => `${phone ?? ''} ${foldText(name)}`;

/** Skips rows whose assignee is unknown, and warns of deactivated assignees and of duplicates. */
export function reviewCustomers(
  draft: Draft<CustomerValues>,
  company: { employees: { code: string; active: boolean }[]; customers: Identity[] },
) {
  const employees = new Map(company.employees.map((employee) => [foldCode(employee.code), employee]));
  const twins = new Map(company.customers.map((customer) => [identityKey(customer), 'an existing customer']));

  const assigned = review(draft, ({ assignee_code: code }) => {
    if (!code) return undefined;
    const assignee = employees.get(foldCode(code));
    if (!assignee) return { skip: `Assignee code ${quoted(code)}: No employee has this code.` };
    if (assignee.active) return undefined;
    return {
      warn: `Assignee code ${quoted(code)}: This employee is deactivated, so no phone lists the customer.`,
    };
  });

  return review(assigned, (values, row) => {
    const key = identityKey(values);
    const twin = twins.get(key);
    if (twin) return { warn: `Duplicate: the same name and phone as ${twin}.` };
    twins.set(key, `row ${row}`);
    return undefined;
  });
}
