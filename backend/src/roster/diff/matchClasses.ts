import type { RosterClass } from '../roster.js';
import type { ClassPair, StoredClass } from './storedRoster.js';

/** Maps each stored class to the incoming class that has its external id. */
function linkByExternalId(
  storedClasses: StoredClass[],
  incomingClasses: RosterClass[],
): Map<StoredClass, RosterClass> {
  const incomingByExternalId = new Map(
    incomingClasses.map((incoming) => [incoming.k12ExternalId, incoming]),
  );
  const links = new Map<StoredClass, RosterClass>();
  for (const stored of storedClasses) {
    const incoming = incomingByExternalId.get(stored.k12ExternalId);
    if (incoming && stored.k12ExternalId !== null) links.set(stored, incoming);
  }
  return links;
}

/** Pairs each incoming class with a stored one: by external id, else by exact name. */
export function matchClasses(
  storedClasses: StoredClass[],
  incomingClasses: RosterClass[],
): ClassPair[] {
  const links = linkByExternalId(storedClasses, incomingClasses);
  const storedByFinalName = new Map([...links].map(([stored, { name }]) => [name, stored]));

  // Names are unique, and an unlinked class keeps its name. A linked class that needs that name
  // therefore loses its link and keeps its own name, which can displace another one in turn.
  const unlinkedQueue = storedClasses.filter((stored) => !links.has(stored));
  for (const stored of unlinkedQueue) {
    const displacedClass = storedByFinalName.get(stored.name);
    if (displacedClass) unlinkedQueue.push(displacedClass);
    storedByFinalName.set(stored.name, stored);
  }

  return incomingClasses.map((incoming) => ({
    stored: storedByFinalName.get(incoming.name) ?? null,
    incoming,
  }));
}
