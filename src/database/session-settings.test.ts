import { buildWriteAccessSql } from './session-settings';

it.each([
  [
    'mysql',
    '8.4.2',
    'transaction_read_only = 0, SESSION max_execution_time = 0',
  ],
  ['mysql', '5.7.12', 'tx_read_only = 0, SESSION max_execution_time = 0'],
  ['mysql', '5.6.51', 'tx_read_only = 0'],
  ['mariadb', '10.11.19', 'tx_read_only = 0, SESSION max_statement_time = 0'],
  [
    'mariadb',
    '11.4.3',
    'transaction_read_only = 0, SESSION max_statement_time = 0',
  ],
])('uses the variables that %s %s has', (engine, version, expected) => {
  expect(buildWriteAccessSql({ engine, version })).toBe(
    `SET SESSION ${expected}`,
  );
});
