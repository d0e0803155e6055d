import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { DAY } from '../common';
import { orderTable } from './orderTable';

const PAGE = new URL('../../../../docs/architecture.md', import.meta.url).pathname;

function who([actor, wait]) {
  if (wait === 'payment_deadline') return `${actor} at the deadline`;
  return wait ? `${actor} after ${wait / DAY} days` : actor;
}

test('the diagram in the docs is the order table', async () => {
  const moves = orderTable.map(
    ({ from, to, move, by }) =>
      `  ${from} --> ${to}: ${move} (${Object.entries(by).map(who).join(', ')})`,
  );
  const diagram = [
    '```mermaid',
    'stateDiagram-v2',
    '  [*] --> pending_payment',
    ...moves,
    '```',
  ].join('\n');
  await expect(
    readFileSync(PAGE, 'utf8').replace(/```mermaid[^`]*```/, diagram),
  ).toMatchFileSnapshot(PAGE);
});
