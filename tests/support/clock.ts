// Stands in for services/clock.
import { namedZone } from '@/rules/time';

const zones = new Map();
export const zoneNamed = (name) => zones.get(name) ?? zones.set(name, namedZone(name)).get(name);

export const clock = {
  now: 0,
  zone: zoneNamed('UTC'),
  /** Takes an instant or ISO 8601 text. */
  set(at) {
    this.now = typeof at === 'string' ? Date.parse(at) : at;
  },
  setZone(name) {
    this.zone = zoneNamed(name);
  },
};

export const readClock = () => ({ now: clock.now, zone: clock.zone });
