import { format } from 'node:util';

// A test that expects a message replaces the method with jest.spyOn(console, 'error').
const messages: string[] = [];

for (const method of ['warn', 'error'] as const) {
  console[method] = (...values) => {
    messages.push(`console.${method}: ${format(...values)}`);
  };
}

function assertNoMessages() {
  if (messages.length > 0) throw new Error(messages.splice(0).join('\n\n'));
}

afterEach(assertNoMessages);
afterAll(assertNoMessages);
