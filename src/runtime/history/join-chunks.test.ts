import { joinChunks } from './join-chunks';

async function joinTimedChunks(chunkDurationMs) {
  let nowMs = 0;
  const events = [];
  const clock = {
    getMonotonicMs: () => nowMs,
    startTimeout(callback) {
      events.push('yield');
      callback();
    },
  };
  function* generateChunks() {
    for (const chunk of ['a', 'b', 'c']) {
      nowMs += chunkDurationMs;
      events.push(chunk);
      yield chunk;
    }
  }
  return { text: await joinChunks(generateChunks(), clock), events };
}

it('keeps every chunk in order', async () => {
  expect((await joinTimedChunks(10)).text).toBe('abc');
});

it('yields to the event loop after 16 ms of work', async () => {
  expect((await joinTimedChunks(10)).events).toEqual(['a', 'b', 'yield', 'c']);
});
