import type { Chance } from './chance';

const realFetch = fetch;

/** Stands between the phones and the real API, and loses, delays and repeats what passes. */
export function faultyNetwork(chance: Chance) {
  const strays: (() => Promise<unknown>)[] = [];
  const network = {
    faulty: false,
    /** Runs while an answer is on its way back. */
    meanwhile: async () => {},
    faults: 0,
    /** A request that was held up, or a copy of one that was answered, reaches the server after all. */
    deliverStray: () => strays.splice(chance.below(Math.max(strays.length, 1)), 1)[0]?.(),
    async deliverEveryStray() {
      while (strays.length > 0) await network.deliverStray();
    },
    async fetch(url: string, { signal: _signal, ...request }: RequestInit) {
      const deliver = async () => {
        const response = await realFetch(url, request);
        return new Response(response.status === 204 ? null : await response.arrayBuffer(), response);
      };
      if (!network.faulty) return deliver();

      const fault = ['lost', 'late', 'answerLost', 'repeated'][chance.below(12)];
      if (fault) network.faults += 1;
      if (fault === 'late' || fault === 'repeated') strays.push(deliver);
      if (fault === 'lost' || fault === 'late') throw new TypeError('Network request failed');
      if (chance.oneIn(4)) await network.meanwhile();
      const response = await deliver();
      if (chance.oneIn(3)) await network.meanwhile();
      if (fault === 'answerLost') throw new TypeError('Network request failed');
      return response;
    },
  };
  return network;
}
