import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';
import { findSession, type MemberCaller } from '../features/account/sessions';
import { deviceFinder, type DeviceCaller } from '../features/companion/devices';
import { notPaired, ownersOnly, signedOut } from './errors';

export type Access = 'public' | 'member' | 'owner' | 'device';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on member and owner routes. */
    member: MemberCaller;
    /** Set on device routes. */
    device: DeviceCaller;
  }
  interface FastifyInstance {
    routeTable: RouteOptions[];
  }
}

const bearerToken = ({ headers }: FastifyRequest) => /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];

/** Checks each route's caller before its body is read. A route that declares no access stops the server. */
export function guardRoutes(app: FastifyInstance): void {
  const findDevice = deviceFinder(app.db);

  async function member(request: FastifyRequest) {
    const token = bearerToken(request);
    const caller = token && (await findSession(app.db, token, Date.now()));
    if (!caller) throw signedOut();
    request.member = caller;
  }

  async function owner(request: FastifyRequest) {
    if (request.member.role !== 'owner') throw ownersOnly();
  }

  async function device(request: FastifyRequest) {
    const token = bearerToken(request);
    const caller = token && (await findDevice(token));
    if (!caller) throw notPaired();
    request.device = caller;
  }

  const guards = { public: [], member: [member], owner: [member, owner], device: [device] };

  app.decorate('routeTable', []).decorateRequest('member').decorateRequest('device');
  app.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!access) throw new Error(`${route.method} ${route.url} does not declare who may call it.`);
    route.onRequest = [...guards[access], ...[route.onRequest ?? []].flat()];
    if (access !== 'public') route.schema = { ...route.schema, security: [{ bearer: [] }] };
    app.routeTable.push(route);
  });
}
