import fc from 'fast-check';

import { getContiguousMessages, mergeMessages, type Message } from './messageCache';

const createMessage = (sequence: number) => ({ sequence }) as Message;

it('holds each message once and in order, whatever the order and repetition of deliveries', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 20 })), (sequences) => {
      const merged = sequences.reduce<Message[]>(
        (cached, sequence) => mergeMessages(cached, [createMessage(sequence)]),
        [],
      );

      const expectedSequences = [...new Set(sequences)].sort((first, second) => first - second);
      expect(merged).toEqual(expectedSequences.map(createMessage));
    }),
    { seed: 1 },
  );
});

it('ends the contiguous messages at the first gap', () => {
  const messages = [4, 5, 7, 8].map(createMessage);

  expect(getContiguousMessages(messages)).toEqual([4, 5].map(createMessage));
});
