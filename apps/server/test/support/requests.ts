import { randomUUID } from 'node:crypto';
import { DEFAULT_COMPANY_SETTINGS, idSchema } from '@field-team-tracker/core/contract';
import { toIso } from '@field-team-tracker/core/time';
import { z } from 'zod';
import { PASSWORD } from './company';
import { newEmail } from './members';
import { MONDAY, TUESDAY, at, ping, place } from './tracks';

// Requests are made from the server's own route table and schemas, so a new route is tried without being listed.

const describeInput = (schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
const ID_PATTERN = JSON.stringify(describeInput(idSchema).pattern);

/** The kind of record that each field names, or null for an id that is not of a record. */
const NAMED_KINDS = {
  assigneeId: 'employees',
  employeeId: 'employees',
  employeeIds: 'employees',
  customerId: 'customers',
  visitId: 'visits',
  collectionId: null,
  importId: null,
  placeId: null,
};

function kindOf(url, part, name, schema) {
  if (name in NAMED_KINDS) return NAMED_KINDS[name];
  if (name === 'id') return (part === 'params' ? url.split('/:id')[0] : url).split('/').at(-1);
  const text = JSON.stringify(schema);
  if (/(Id|^uid)s?$/.test(name) || text.includes(ID_PATTERN) || text.includes('"uuid"')) {
    throw new Error(`Say in NAMED_KINDS what ${name} of ${url} names.`);
  }
  return null;
}

function fieldsOf({ url, schema: schemas = {} }) {
  const fields = ['params', 'querystring', 'body'].flatMap((part) => {
    const { properties = {}, required = [] } = schemas[part] ? describeInput(schemas[part]) : {};
    return Object.entries(properties).map(([name, schema]) => ({
      part,
      name,
      required: required.includes(name),
      kind: kindOf(url, part, name, schema),
      clientMade: schema.format === 'uuid',
    }));
  });
  for (const [, name] of url.matchAll(/:(\w+)/g)) {
    if (!fields.some((field) => field.name === name)) throw new Error(`${url} has no schema for ${name}.`);
  }
  return fields;
}

const USUAL_CALLERS = { public: 'nobody', device: 'device', member: 'manager', owner: 'owner' };

/** Every route, the HEAD twin of each GET included. */
export const allRoutes = (app) =>
  app.routeTable.map((route) => ({
    name: `${route.method} ${route.url}`,
    method: route.method,
    url: route.url,
    access: route.config.access,
    usualCaller: USUAL_CALLERS[route.config.access],
    hidden: Boolean(route.schema?.hide),
    takesBody: Boolean(route.schema?.body),
    takesFile: Boolean(route.schema?.consumes),
    fields: fieldsOf(route),
  }));

export const apiRoutes = (app) => allRoutes(app).filter(({ hidden, method }) => !hidden && method !== 'HEAD');

/** A right value for each field, by its name. */
const valuesIn = ({ word, email, tokens }, { url }) => ({
  ...DEFAULT_COMPANY_SETTINGS,
  ...place(0),
  name: word,
  companyName: word,
  ownerName: word,
  address: `${word} street`,
  text: `${word} text`,
  reply: `${word} reply`,
  reason: `${word} reason`,
  q: 'shop',
  email: /login|forgot/.test(url) ? email : newEmail(),
  password: PASSWORD,
  currentPassword: PASSWORD,
  newPassword: `new ${PASSWORD}`,
  token: tokens.reset,
  code: { '/auth/join': tokens.invite, '/companion/pair': tokens.pairing }[url] ?? randomUUID(),
  pushToken: `${word} push token`,
  phone: '+442079460999',
  timeZone: 'Africa/Abidjan',
  theme: 'dark',
  alerts: { offline: false, quietStart: '22:00' },
  role: 'manager',
  tag: 'lead',
  status: 'open',
  active: true,
  flagged: true,
  consent: true,
  limit: 10,
  date: MONDAY,
  from: MONDAY,
  to: TUESDAY,
  followUpDate: TUESDAY,
  asOf: toIso(at('12:00')),
  at: toIso(at('12:00')),
  startAt: toIso(at('08:30')),
  endAt: toIso(at('17:00')),
  arriveAt: toIso(at('09:20')),
  leaveAt: toIso(at('09:30')),
  pings: [ping(at('09:21'), 0)],
});

/** A request that the route should accept from this world: with every field, or only those that it requires. */
export function validRequest(route, world, { bare = false } = {}) {
  const values = valuesIn(world, route);
  const request = { params: {}, querystring: {}, body: route.takesBody ? {} : undefined };
  for (const { part, name, required, kind, clientMade } of route.fields) {
    if (kind && !world.ids[kind]) throw new Error(`${route.name} needs a record of ${kind} in newWorld.`);
    const value = clientMade ? randomUUID() : kind ? world.ids[kind] : values[name];
    if (value !== undefined && (required || !bare)) request[part][name] = value;
  }
  if (route.takesFile) {
    request.body = `name,phone,code\n${world.word},+442079460999,${randomUUID()}`;
    request.headers = { 'content-type': 'text/csv' };
  }
  return request;
}

export const withField = (request, { part, name }, value) => ({
  ...request,
  [part]: { ...request[part], [name]: value },
});

export function sendRequest(caller, { method, url }, { params, querystring, body, headers }) {
  const path = url.replace(/:(\w+)/g, (_, name) => encodeURIComponent(String(params[name]).toWellFormed()));
  return caller.send(method, `${path}?${new URLSearchParams(querystring)}`, body, headers);
}
