import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { ListRow } from '../ListRow';

function renderValue(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<ListRow title="Frame number" value="SW26-104377" />);
  return screen.getByText('SW26-104377');
}

describe('ListRow', () => {
  it('shows the value in a right-aligned column at the normal text size', () => {
    expect(renderValue(1)).toHaveStyle({ textAlign: 'right' });
  });

  it('shows the value in the column of the title at 200% text size', () => {
    expect(renderValue(2)).not.toHaveStyle({ textAlign: 'right' });
  });
});
