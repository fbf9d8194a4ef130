import Ionicons from '@expo/vector-icons/Ionicons';
import { iconCodePoints } from '../src/theme';

it('lists the code points of the embedded font', () => {
  const expectedEntries = Object.keys(iconCodePoints).map((name) => [name, Ionicons.glyphMap[name]]);

  expect(iconCodePoints).toEqual(Object.fromEntries(expectedEntries));
});
