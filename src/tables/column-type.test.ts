import { parseColumnType } from './column-type';

it.each([
  ['int(5) unsigned zerofill', { kind: 'integer', isUnsigned: true }],
  ['decimal(10,2)', { kind: 'decimal', size: 10, scale: 2 }],
  ['point', { kind: 'binary' }],
  ['inet6', { kind: 'other' }],
  ['datetime(6) /* mariadb-5.3 */', { kind: 'datetime', size: 6 }],
  ["enum('it''s','a,b','','C:\\\\')", { members: ["it's", 'a,b', '', 'C:\\'] }],
])('parses %s', (declaration, expected) => {
  expect(parseColumnType(declaration)).toMatchObject(expected);
});
