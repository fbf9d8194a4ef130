import { createJoinListener } from './joinListener';

function startJoin() {
  const onValue = jest.fn();
  const childQueries = [];
  let emitParents;
  const parentListener = (onParents) => {
    emitParents = (...ids) => onParents(ids.map((id) => ({ id })));
    return () => {};
  };
  const createChildListener = (parentIds) => (emitChildren) => {
    const childQuery = { parentIds, emitChildren, unsubscribe: jest.fn() };
    childQueries.push(childQuery);
    return childQuery.unsubscribe;
  };
  createJoinListener(parentListener, 2, createChildListener)(onValue, jest.fn());
  return { onValue, childQueries, emitParents };
}

it('emits no children for no parents', () => {
  const { onValue, emitParents } = startJoin();

  emitParents();

  expect(onValue).toHaveBeenCalledWith({ parents: [], children: [] });
});

it('emits only once every chunk has answered', () => {
  const { onValue, childQueries, emitParents } = startJoin();

  emitParents('a', 'b', 'c');
  childQueries[0].emitChildren(['a1']);
  childQueries[1].emitChildren(['c1']);

  expect(onValue.mock.calls).toMatchObject([[{ children: ['a1', 'c1'] }]]);
});

it('queries only the added parent', () => {
  const { childQueries, emitParents } = startJoin();

  emitParents('b', 'c');
  emitParents('a', 'b', 'c');

  expect(childQueries.map(({ parentIds }) => parentIds)).toEqual([['b', 'c'], ['a']]);
});

it('stops the query of a removed parent', () => {
  const { childQueries, emitParents } = startJoin();

  emitParents('a', 'b');
  emitParents('b');

  expect(childQueries[0].unsubscribe).toHaveBeenCalledTimes(1);
});
