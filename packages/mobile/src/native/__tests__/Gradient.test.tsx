import { render, screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { Gradient } from '../Gradient';

it('passes the start and end colours to the native view in order', () => {
  render(<Gradient startColor="black" endColor="green" />);

  expect(screen.UNSAFE_getByType('BVLinearGradient').props.colors).toEqual([
    processColor('black'),
    processColor('green'),
  ]);
});
