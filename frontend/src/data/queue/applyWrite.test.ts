import { applyWrite } from './applyWrite';

const path = 'profiles/uid';

it('merges one entry and keeps its siblings', () => {
  const document = { city: 'Berlin', skills: { a: { name: 'Go' } } };

  const result = applyWrite(document, { type: 'merge', path, fields: { skills: { b: { name: 'C#' } } } }, 0);

  expect(result).toEqual({ city: 'Berlin', skills: { a: { name: 'Go' }, b: { name: 'C#' } } });
});

it('replaces an array instead of merging it', () => {
  const result = applyWrite({ modes: ['remote', 'hybrid'] }, { type: 'merge', path, fields: { modes: ['onsite'] } }, 0);

  expect(result).toEqual({ modes: ['onsite'] });
});

it('deletes only the named entry', () => {
  const write = { type: 'merge', path, fields: {}, deletedEntry: { mapField: 'skills', id: 'a' } };

  expect(applyWrite({ skills: { a: 1, b: 2 } }, write, 0)).toEqual({ skills: { b: 2 } });
});

it('sets timestamp fields to the write time', () => {
  const write = { type: 'create', path, fields: {}, timestampFields: ['createdAt'] };

  expect(applyWrite(null, write, 1234)).toEqual({ createdAt: 1234 });
});

it('leaves an existing document unchanged on create', () => {
  const write = { type: 'create', path, fields: { status: 'interested' } };

  expect(applyWrite({ status: 'shortlisted' }, write, 0)).toEqual({ status: 'shortlisted' });
});
