import { render, screen } from '@testing-library/react-native';
import { memo } from 'react';

import { countRenders } from './renderCounts';

const Row = memo(function Row(_props: { label: string }) {
  return null;
});

function List({ labels }) {
  return labels.map((label, index) => <Row key={index} label={label} />);
}

test('only components that rendered again are counted', async () => {
  render(<List labels={['a', 'b', 'c']} />);

  const counts = await countRenders(() => screen.rerender(<List labels={['a', 'b', 'x']} />));

  expect(counts).toEqual({ List: 1, Row: 1 });
});
