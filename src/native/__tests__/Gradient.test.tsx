import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import {Gradient} from '../Gradient';

const COLORS = ['#1A73E8', '#12B5CB'];

it.each([
  ['horizontal', {x: 1, y: 0}],
  ['diagonal', {x: 1, y: 1}],
])('runs a %s gradient from the top left corner to %j', (direction, end) => {
  render(<Gradient colors={COLORS} direction={direction} />);

  expect(screen.UNSAFE_getByType(LinearGradient).props).toMatchObject({
    colors: COLORS,
    start: {x: 0, y: 0},
    end,
  });
});

it('shows its children', () => {
  render(
    <Gradient colors={COLORS} direction="diagonal">
      <Text>Start Drive</Text>
    </Gradient>,
  );

  expect(screen.getByText('Start Drive')).toBeOnTheScreen();
});
