import { joinWithConjunction } from './text-list';

it.each([
  [['Anna'], 'Anna'],
  [['Anna', 'Marco'], 'Anna and Marco'],
  [['Anna', 'Marco', 'Giulia'], 'Anna, Marco and Giulia'],
])('joins %j as "%s"', (items, expected) => {
  expect(joinWithConjunction(items, 'and')).toBe(expected);
});
