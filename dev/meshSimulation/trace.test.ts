import { parseTrace } from './trace';

function createTraceJson(links) {
  return JSON.stringify({ phoneCount: 3, durationSeconds: 60, frameLossRate: 0, messages: [[0, 0]], links });
}

it('refuses a trace that names a missing phone', () => {
  expect(() => parseTrace(createTraceJson([[0, 3, 0, 10]]))).toThrow(
    'phoneIndex must be below phoneCount (3); received 3',
  );
});

it('refuses a link that ends before it starts', () => {
  expect(() => parseTrace(createTraceJson([[0, 1, 10, 5]]))).toThrow('received [0,1,10,5]');
});

it("refuses a text that is not a template's", () => {
  expect(() => parseTrace(createTraceJson([]).replace('[0,0]', '[0,0,"Hello"]'))).toThrow(
    'messages[0][2] must be',
  );
});
