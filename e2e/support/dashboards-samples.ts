import { buildDashboard, buildWidget } from '../../test/fakes/build-dashboard';

const RECENT_ORDERS =
  "FROM orders WHERE status = 'paid' AND created_at > NOW() - INTERVAL 30 DAY";

export const SALES_DASHBOARD = buildDashboard('Sales overview', [
  buildWidget(
    'Revenue, last 30 days',
    'number',
    `SELECT ROUND(SUM(total)) AS revenue ${RECENT_ORDERS}`,
  ),
  buildWidget(
    'Orders, last 30 days',
    'number',
    `SELECT COUNT(*) AS orders ${RECENT_ORDERS}`,
  ),
  buildWidget(
    'Average order',
    'number',
    `SELECT ROUND(AVG(total), 2) AS average ${RECENT_ORDERS}`,
  ),
  buildWidget(
    'Revenue by month',
    'line',
    `SELECT DATE_FORMAT(created_at, '%Y-%m') AS month, SUM(total) AS revenue
FROM orders WHERE created_at < DATE_FORMAT(NOW(), '%Y-%m-01')
GROUP BY month ORDER BY month DESC LIMIT 12`,
  ),
  buildWidget(
    'Revenue by category',
    'pie',
    `SELECT c.name, SUM(i.quantity * i.unit_price) AS revenue FROM order_items i
JOIN products p ON p.id = i.product_id JOIN categories c ON c.id = p.category_id GROUP BY c.name`,
  ),
  buildWidget(
    'Orders by weekday',
    'bar',
    `SELECT DATE_FORMAT(created_at, '%a') AS weekday, COUNT(*) AS orders FROM orders
GROUP BY weekday ORDER BY MIN(WEEKDAY(created_at))`,
  ),
  buildWidget(
    'Low on stock',
    'table',
    'SELECT p.name AS product, i.quantity AS `left` FROM inventory i JOIN products p ON p.id = i.product_id ORDER BY 2 LIMIT 4',
  ),
]);

/** The seq_ tables come from MariaDB's Sequence engine. */
const EDGE_CASE_QUERIES = {
  'Negative values':
    "SELECT CONCAT('Q', seq) AS quarter, ROUND(SIN(seq + 3) * 48000.5, 2) AS profit FROM seq_1_to_6",
  'One row': "SELECT 'Espresso' AS name, 18446744073709551615 AS total",
  'No rows': 'SELECT name, price FROM products WHERE price < 0',
  NULLs:
    "SELECT IF(seq = 9, NULL, CONCAT('W', seq)) AS week, IF(seq IN (1, 4, 6), NULL, seq * 7 % 11 + 2) AS orders FROM seq_1_to_9",
  'Long labels':
    "SELECT CONCAT(name, ', wholesale account ', email) AS customer, id * 0.125 AS share FROM customers WHERE id <= 6",
  'Many labels': 'SELECT name, price FROM products',
  'Several series':
    "SELECT DATE_FORMAT(DATE '2026-09-01' + INTERVAL seq MONTH, '%Y-%m') AS month, 40 + seq * 9 AS card, 70 - seq * 6 AS transfer, NULLIF(seq * 5 % 17, 3) AS cash FROM seq_1_to_6",
  Dates:
    "SELECT DATE '2026-03-01' + INTERVAL seq * seq DAY AS day, seq % 4 + 1 AS refunds FROM seq_1_to_8 UNION ALL SELECT NULL, 2",
  '500 points':
    "SELECT TIMESTAMP '2026-03-28 20:00:00' + INTERVAL seq * 5 MINUTE AS minute, ROUND(900 + SIN(seq / 40) * 500 + CRC32(seq) % 200) AS requests FROM seq_1_to_900",
};

export const EDGE_CASE_DASHBOARDS = [
  'bar',
  'line',
  'pie',
  'number',
  'table',
].map(chartType =>
  buildDashboard(
    chartType,
    Object.entries(EDGE_CASE_QUERIES).map(([title, sql]) =>
      buildWidget(title, chartType, sql),
    ),
  ),
);

export const FAILING_DASHBOARD = buildDashboard('Failures', [
  buildWidget('Slow', 'bar', 'SELECT SLEEP(55) AS slept'),
  buildWidget('Dropped table', 'pie', 'SELECT name, total FROM refunds'),
  buildWidget('Write', 'table', 'DELETE FROM request_log'),
  buildWidget('Renamed column', 'pie', 'SELECT name, price FROM products', {
    yColumns: ['cost'],
  }),
  buildWidget('Text values', 'pie', 'SELECT name, email FROM customers', {
    yColumns: ['email'],
  }),
]);
