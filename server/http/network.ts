import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** What per-address limits count by. An IPv6 subscriber owns a whole /64. */
export function networkOf({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
