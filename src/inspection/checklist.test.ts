import { randomUUID } from 'node:crypto';

import { buildItems, findNextTodoItem, type NewItem } from './checklist';
import { buildChecklist } from './templates';
import type { Item, ItemState } from './types';

describe('the next item to do', () => {
  /** Each item's id is its index. */
  function buildItemsWithStates(states: ItemState[]): Item[] {
    return states.map((state, index) => ({ id: String(index), state }) as Item);
  }

  it('comes after the items that are done or skipped', () => {
    const items = buildItemsWithStates(['todo', 'todo', 'done', 'skipped', 'todo']);

    expect(findNextTodoItem(items, '1')?.id).toBe('4');
  });

  it('is an earlier one at the end of the checklist', () => {
    expect(findNextTodoItem(buildItemsWithStates(['done', 'todo', 'todo']), '2')?.id).toBe('1');
  });

  it('is never the current item', () => {
    expect(findNextTodoItem(buildItemsWithStates(['done', 'todo']), '1')).toBeUndefined();
  });
});

describe('an added item', () => {
  function listLabelsAfterAdding(newItem: NewItem): string[] {
    const items = buildItems(buildChecklist('home'), [], randomUUID);
    return [...items, ...buildItems([newItem], items, randomUUID)]
      .sort((first, second) => first.order - second.order)
      .map(({ label }) => label);
  }

  it('goes to the end of its zone', () => {
    const labels = listLabelsAfterAdding({ zone: 'Meters', label: 'Heating meter' });

    expect(labels.slice(2, 5)).toEqual(['Gas meter', 'Heating meter', 'Entrance door']);
  });

  it('goes before the closing zone if its zone is new', () => {
    const labels = listLabelsAfterAdding({ zone: 'Cellar', label: 'Shelves' });

    expect(labels.slice(-4)).toEqual(['Bathroom', 'Shelves', 'Keys', 'Existing damage']);
  });
});
